import type { Page } from '@flower/domain/api';
import { normalizeBizRegNo } from '@flower/domain/bizRegNo';
import { Refusal } from '@flower/domain/problems';
import { searchIndex } from '@flower/domain/search';
import { matchKey } from '@flower/domain/text';
import {
  changedFields,
  lacksPartnerNumber,
  numbersDiffer,
  placeKey,
  type StallIdentity,
  type Wholesaler,
  type WholesalerInput,
  type WholesalerPatch,
  type WholesalerQuery,
} from '@flower/domain/wholesalers';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { wholesalers } from '../../db/schema/wholesalers';
import { keyset, pageRows } from '../../core/http/paging';
import { followPartnership } from '../../ledger/invoices/wholesalerChanges';
import type { Services } from '../../core/services';
import { changeStalls, lockDirectory, type StallRow } from '../../ledger/wholesalers/directory';

const byName = keyset('asc', { name: wholesalers.name, id: wholesalers.id });
const unmerged = isNull(wholesalers.mergedInto);
const identity = {
  id: wholesalers.id,
  name: wholesalers.name,
  marketName: wholesalers.marketName,
  bizRegNo: wholesalers.bizRegNo,
};

const stallById = perDatabase((db) =>
  db
    .select()
    .from(wholesalers)
    .where(eq(wholesalers.id, sql.placeholder('id')))
    .prepare('stall'),
);

export async function findStall(db: Db, id: string): Promise<StallRow | undefined> {
  return (await stallById(db).execute({ id }))[0];
}

/** The stall that an id stands for today: a merged stall's id leads to the one that took its place. */
export async function resolveWholesaler(db: Db, id: string, field = 'wholesalerId'): Promise<Wholesaler> {
  const row = await findStall(db, id);
  if (!row) throw new Refusal('unknown_wholesaler', { field });
  return row.mergedInto ? resolveWholesaler(db, row.mergedInto) : row;
}

export async function readWholesaler(db: Db, id: string): Promise<Wholesaler> {
  const row = found(await findStall(db, id));
  return row.mergedInto ? resolveWholesaler(db, row.mergedInto) : row;
}

/** Finds a name as every search does, and a market or three or more digits of a number as written. */
function matcher(query: string): (stall: StallIdentity) => boolean {
  const market = matchKey(query);
  const digits = normalizeBizRegNo(query);
  return ({ name = '', marketName = '', bizRegNo }) =>
    searchIndex(name, query) >= 0 ||
    matchKey(marketName).includes(market) ||
    (digits.length >= 3 && Boolean(bizRegNo?.includes(digits)));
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
    const matches = listed.filter(matcher(q)).slice(0, limit + 1);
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

/** Another stall of this name in this market, unless their registration numbers tell them apart. */
async function findTwin(tx: Db, stall: StallIdentity & { id?: string }): Promise<StallRow | undefined> {
  const place = placeKey(stall);
  const listed = await tx.select(identity).from(wholesalers).where(unmerged);
  const twin = listed.find(
    (other) => other.id !== stall.id && !numbersDiffer(other, stall) && placeKey(other) === place,
  );
  return twin && findStall(tx, twin.id);
}

const alreadyListed = (twin: Wholesaler): Refusal =>
  new Refusal(twin.active ? 'wholesaler_exists' : 'wholesaler_exists_inactive', { field: 'name' });

/** Sending the same stall again returns the one that was made. */
export async function createWholesaler({ db, live }: Services, input: WholesalerInput): Promise<Wholesaler> {
  const stall = await db.transaction(async (tx) => {
    await lockDirectory(tx);
    const twin = await findTwin(tx, input);
    if (!twin) return (await tx.insert(wholesalers).values(input).returning())[0]!;
    if (Object.keys(changedFields(twin, { active: true, ...input })).length > 0) throw alreadyListed(twin);
    return twin;
  });
  live.changed('everyone', ['wholesalers']);
  return stall;
}

export function updateWholesaler(services: Services, id: string, patch: WholesalerPatch): Promise<Wholesaler> {
  return changeStalls(services, async (tx) => {
    const before = found(await findStall(tx, id));
    if (before.mergedInto) throw new Refusal('wholesaler_merged');
    const changes = changedFields(before, patch);
    const after = { ...before, ...changes };
    if (lacksPartnerNumber(after)) throw new Refusal('partner_needs_biz_reg_no', { field: 'bizRegNo' });
    const twin = (placeKey(after) !== placeKey(before) || 'bizRegNo' in changes) && (await findTwin(tx, after));
    if (twin) throw alreadyListed(twin);
    await tx
      .update(wholesalers)
      .set({ name: after.name, ...changes })
      .where(eq(wholesalers.id, id));
    if (changes.isPartner === false) await followPartnership(tx, id);
    return after;
  });
}
