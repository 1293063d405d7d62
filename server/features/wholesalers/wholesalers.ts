import type { Page } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import { matchesSearch } from '@flower/domain/search';
import { matchKey } from '@flower/domain/text';
import {
  changedFields,
  lacksPartnerNumber,
  numbersDiffer,
  placeKey,
  type Wholesaler,
  type WholesalerIdentity,
  type WholesalerInput,
  type WholesalerPatch,
  type WholesalerQuery,
} from '@flower/domain/wholesalers';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change } from '../../core/change';
import { keyset, pageRows } from '../../core/http/paging';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { wholesalers } from '../../db/schema/wholesalers';
import {
  changeWholesalers,
  findWholesaler,
  lockDirectory,
  nextDirectoryVersion,
  resolveWholesaler,
  type WholesalerRow,
} from '../../ledger/wholesalers/directory';
import { withFormerNames } from './formerNames';
import { saveWholesalers } from './save';

const byName = keyset('asc', { name: wholesalers.name, id: wholesalers.id });
const unmerged = isNull(wholesalers.mergedInto);
const identity = {
  id: wholesalers.id,
  name: wholesalers.name,
  marketName: wholesalers.marketName,
  bizRegNo: wholesalers.bizRegNo,
};

export async function readWholesaler(db: Db, id: string): Promise<Wholesaler> {
  const row = found(await findWholesaler(db, id));
  return row.mergedInto ? resolveWholesaler(db, row.mergedInto) : row;
}

export async function listWholesalers(db: Db, query: WholesalerQuery): Promise<Page<Wholesaler>> {
  const { q, includeInactive, cursor, limit } = query;
  let which = and(unmerged, includeInactive ? undefined : eq(wholesalers.active, true), byName.after(cursor));
  if (q) {
    const listed = await db
      .select(identity)
      .from(wholesalers)
      .where(which)
      .orderBy(...byName.orderBy);
    const matches = (await withFormerNames(db, listed)).filter(matchesSearch(q)).slice(0, limit + 1);
    which = inArray(
      wholesalers.id,
      matches.map(({ id }) => id),
    );
  }
  const rows = await db
    .select()
    .from(wholesalers)
    .where(which)
    .orderBy(...byName.orderBy)
    .limit(pageRows({ limit }));
  return byName.page(rows, query);
}

/** Another wholesaler of this name in this market, unless their registration numbers tell them apart. */
async function findTwin(tx: Db, wholesaler: WholesalerIdentity & { id?: string }): Promise<WholesalerRow | undefined> {
  const place = placeKey(wholesaler);
  const listed = await tx.select(identity).from(wholesalers).where(unmerged);
  const twin = listed.find(
    (other) => other.id !== wholesaler.id && !numbersDiffer(other, wholesaler) && placeKey(other) === place,
  );
  return twin && findWholesaler(tx, twin.id);
}

/** The wholesaler that one of this name was merged into, unless the market or the number says that this is another. */
async function findSuccessor(tx: Db, wholesaler: WholesalerInput): Promise<Wholesaler | undefined> {
  const merged = await tx.select(identity).from(wholesalers).where(isNotNull(wholesalers.mergedInto));
  for (const former of merged.filter(({ name }) => matchKey(name) === matchKey(wholesaler.name))) {
    const kept = await resolveWholesaler(tx, former.id);
    const markets = ['', former.marketName, kept.marketName].map(matchKey);
    if (markets.includes(matchKey(wholesaler.marketName)) && !numbersDiffer(kept, wholesaler)) return kept;
  }
  return undefined;
}

const alreadyListed = (twin: Wholesaler): Refusal =>
  new Refusal(twin.active ? 'wholesaler_exists' : 'wholesaler_exists_inactive', { field: 'name' });

/** Sending the same wholesaler again returns the one that was made, and a merged one returns the one that was kept. */
export function createWholesaler(services: Services, caller: Caller, input: WholesalerInput): Promise<Wholesaler> {
  return change(services, caller, [], async (tx) => {
    await lockDirectory(tx);
    const twin = await findTwin(tx, input);
    if (!twin) {
      const kept = await findSuccessor(tx, input);
      if (kept) return kept;
      const row = { ...input, listedIn: await nextDirectoryVersion(tx) };
      return (await tx.insert(wholesalers).values(row).returning())[0]!;
    }
    if (Object.keys(changedFields(twin, { active: true, ...input })).length > 0) throw alreadyListed(twin);
    return twin;
  });
}

export function updateWholesaler(
  services: Services,
  caller: Caller,
  id: string,
  patch: WholesalerPatch,
): Promise<Wholesaler> {
  return changeWholesalers(services, caller, async (tx) => {
    const before = found(await findWholesaler(tx, id));
    if (before.mergedInto) throw new Refusal('wholesaler_merged');
    const changes = changedFields(before, patch);
    const after = { ...before, ...changes };
    if (lacksPartnerNumber(after)) throw new Refusal('partner_needs_biz_reg_no', { field: 'bizRegNo' });
    const twin = (placeKey(after) !== placeKey(before) || 'bizRegNo' in changes) && (await findTwin(tx, after));
    if (twin) throw alreadyListed(twin);
    await saveWholesalers(tx, [{ before, after }]);
    return after;
  });
}
