import { formatBizRegNo } from '@flower/domain/bizRegNo';
import {
  ATTENTION_COUNTS,
  DESK_COUNTS,
  type Attention,
  type Desk,
  type DeskQuery,
  type DeskTally,
} from '@flower/domain/desk';
import { invoiceDueDate } from '@flower/domain/dueDate';
import { isMonthRunning } from '@flower/domain/invoiceRules';
import type { PartnerState } from '@flower/domain/requests';
import { sql } from 'drizzle-orm';
import { rawRows, type Db } from '../../db/database';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { findWholesaler } from '../../ledger/wholesalers/directory';
import type { Counted, Figure } from './counts';

type Sums = Map<Figure, number>;
type Described = { id: string; name: string; detail: string; isPartner: boolean };
type Numbered = Described & { bizRegNo: string | null };

const byName = new Intl.Collator('ko', { numeric: true });

function sumBy<Key>(rows: Counted[], keyOf: (row: Counted) => Key): Map<Key, Sums> {
  const groups = new Map<Key, Sums>();
  for (const row of rows) {
    const key = keyOf(row);
    const sums = groups.get(key) ?? groups.set(key, new Map()).get(key)!;
    for (const [name, value] of row.figures) sums.set(name, (sums.get(name) ?? 0) + value);
  }
  return groups;
}

function pick<Name extends Figure>(sums: Sums | undefined, names: readonly Name[]): Record<Name, number> {
  return Object.fromEntries(names.map((name) => [name, sums?.get(name) ?? 0])) as Record<Name, number>;
}

const tallyOf = (sums?: Sums): DeskTally => ({
  ...pick(sums, ['invoiceCount', 'totalAmount']),
  counts: pick(sums, DESK_COUNTS),
});

/** That of whichever of its invoices has come least far. */
function partnerState(sums: Sums): PartnerState | null {
  if (sums.has('differing')) return 'differing';
  if (sums.has('to_ask') || sums.has('unsent') || sums.has('ready')) return 'not_asked';
  if (sums.has('asked')) return sums.get('opened') === sums.get('asked') ? 'opened' : 'asked';
  if (sums.has('answered')) return 'answered';
  return sums.has('handled') ? 'closed' : null;
}

/** Those whose name and detail are both alike are told apart by their registration numbers. */
function tellApart(rows: Numbered[]): Described[] {
  const uses = new Map<string, number>();
  const labelOf = ({ name, detail }: Described): string => `${name}\n${detail}`;
  for (const label of rows.map(labelOf)) uses.set(label, (uses.get(label) ?? 0) + 1);
  return rows.map(({ bizRegNo, ...row }) =>
    bizRegNo && uses.get(labelOf(row))! > 1
      ? { ...row, detail: [row.detail, formatBizRegNo(bizRegNo)].filter(Boolean).join(' · ') }
      : row,
  );
}

async function describeGroups(db: Db, by: DeskQuery['by'], ids: (string | null)[]): Promise<Described[]> {
  const source =
    by === 'wholesaler'
      ? sql`market_name as detail, is_partner as "isPartner" from ${wholesalers}`
      : sql`representative as detail, false as "isPartner" from ${shops}`;
  const rows = await rawRows<Numbered>(
    db,
    sql`select id, name, biz_reg_no as "bizRegNo", ${source} where id = any(${sql.param(ids)}::uuid[])`,
  );
  return tellApart(rows).sort((a, b) => byName.compare(a.name, b.name) || a.id.localeCompare(b.id));
}

export async function readDesk(db: Db, counted: Counted[], query: DeskQuery): Promise<Desk> {
  const { yearMonth, by, shopId } = query;
  const wholesalerId =
    query.wholesalerId && ((await findWholesaler(db, query.wholesalerId))?.mergedInto ?? query.wholesalerId);
  const rows = counted.filter(
    (row) => (!shopId || row.shopId === shopId) && (!wholesalerId || row.wholesalerId === wholesalerId),
  );
  const sums = sumBy(rows, by === 'shop' ? (row) => row.shopId : (row) => row.wholesalerId);
  const unnamed = sums.has(null) ? [{ id: null, name: null, detail: null, isPartner: false }] : [];
  const groups = [...(await describeGroups(db, by, [...sums.keys()])), ...unnamed].map((group) => {
    const own = sums.get(group.id)!;
    return { ...group, ...tallyOf(own), partnerState: group.isPartner ? partnerState(own) : null };
  });
  const whole = sumBy(rows, () => yearMonth).get(yearMonth);
  return { ...tallyOf(whole), ...pick(whole, ['issuableCount']), dueDate: invoiceDueDate(yearMonth), groups };
}

export function attentionOf(counted: Counted[]): Attention {
  const months = [...sumBy(counted, ({ yearMonth }) => yearMonth)].map(([yearMonth, sums]) => ({
    yearMonth,
    dueDate: invoiceDueDate(yearMonth),
    counts: { ...pick(sums, ATTENTION_COUNTS), ...(isMonthRunning(yearMonth) && { to_ask: 0, ready: 0 }) },
  }));
  return {
    months: months
      .filter(({ counts }) => Object.values(counts).some(Boolean))
      .sort((a, b) => a.yearMonth.localeCompare(b.yearMonth)),
  };
}
