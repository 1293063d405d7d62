import type { Page, PageQuery } from '@flower/domain/api';
import { identifyItem, isListed } from '@flower/domain/itemNames';
import type { ItemDecision, NewItemDecision } from '@flower/domain/items';
import { Refusal } from '@flower/domain/problems';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { itemDecisions, shopSpellings } from '../../db/schema/items';
import { allSpellings } from './catalogue';
import { isAnyOf, loadFinder } from './shopItems';

const catalogueChanged = defineEvent(['items']);
const newestFirst = keyset('desc', { createdAt: itemDecisions.createdAt, id: itemDecisions.id });

/** Decisions take turns, so that two operators cannot merge two items into each other. */
function changeCatalogue<Result>(
  services: Services,
  caller: Caller,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return change(services, caller, [], async (tx) => {
    await tx.execute(sql`lock table ${itemDecisions} in share row exclusive mode`);
    await tx.emit(catalogueChanged);
    return work(tx);
  });
}

/** Refreshes the shops that bought an item, and no others. Call it while the item stands by itself. */
async function refreshBuyers(tx: Tx, itemKey: string): Promise<void> {
  const find = await loadFinder(tx);
  const spellings = (await allSpellings(tx)).flatMap((row) => (find(row.name).itemKey === itemKey ? row.spelling : []));
  const buyers = await tx
    .selectDistinct({ id: shopSpellings.shopId })
    .from(shopSpellings)
    .where(isAnyOf(shopSpellings.spelling, spellings));
  const shopIds = buyers.map(({ id }) => id);
  tx.afterCommit(({ live }) => live.changed(shopIds, ['prices', 'reports', 'receipts']));
}

/** Safe to repeat. */
export function decideItems(services: Services, caller: Caller, decision: NewItemDecision): Promise<ItemDecision> {
  const [item, into] = [identifyItem(decision.itemName), identifyItem(decision.intoName)];
  const { itemKey, itemName } = item;
  const { same } = decision;
  return changeCatalogue(services, caller, async (tx) => {
    const find = await loadFinder(tx);
    const areOne = find(decision.itemName).itemKey === find(into.itemName).itemKey;
    const [merge] = await tx
      .select()
      .from(itemDecisions)
      .where(and(eq(itemDecisions.itemKey, itemKey), eq(itemDecisions.same, true)));
    if (merge && same && areOne) return merge;
    if (merge) throw new Refusal('item_merged', { params: { name: merge.intoName } });
    if (areOne) throw new Refusal('same_item');
    if (same && isListed(item)) throw new Refusal('item_listed', { params: { name: itemName } });

    if (same) await refreshBuyers(tx, itemKey);
    const [saved] = await tx
      .insert(itemDecisions)
      .values({ itemKey, itemName, intoKey: into.itemKey, intoName: into.itemName, same })
      .onConflictDoUpdate({ target: [itemDecisions.itemKey, itemDecisions.intoKey], set: { same, createdAt: NOW } })
      .returning();
    return saved!;
  });
}

/** Safe to repeat. */
export function undoDecision(services: Services, caller: Caller, id: string): Promise<void> {
  return changeCatalogue(services, caller, async (tx) => {
    const [undone] = await tx.delete(itemDecisions).where(eq(itemDecisions.id, id)).returning();
    if (undone?.same) await refreshBuyers(tx, undone.itemKey);
  });
}

export async function listDecisions(db: Db, query: PageQuery): Promise<Page<ItemDecision>> {
  const rows = await db
    .select()
    .from(itemDecisions)
    .where(newestFirst.after(query.cursor))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  return newestFirst.page(rows, query);
}
