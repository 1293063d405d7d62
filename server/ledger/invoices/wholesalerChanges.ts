import type { Invoice } from '@flower/domain/invoices';
import type { Word } from '@flower/domain/invoiceWord';
import { sum } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { and, desc, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Tx } from '../../core/change';
import { invoiceEvents, invoiceHandouts, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { invoiceAsks } from '../../db/schema/requests';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { resumInvoices } from './filing';
import { dropHandouts } from './handouts';

// What a change to a wholesaler does to its invoices.

/** Only a partner's invoice can be `requested`: if this wholesaler is not one, its open invoices become `self_issue`. */
export async function followPartnership(tx: Tx, wholesalerId: string, which?: SQL): Promise<void> {
  if (await tx.$count(wholesalers, and(eq(wholesalers.id, wholesalerId), eq(wholesalers.isPartner, true)))) return;
  await makeSelfIssue(tx, and(eq(invoices.wholesalerId, wholesalerId), which));
}

/** Hands the `requested` invoices that match to their owners, who need the form: an attached PDF is set aside. */
export async function makeSelfIssue(tx: Tx, which: SQL | undefined): Promise<void> {
  const requested = and(which, eq(invoices.status, 'requested'), isNotNull(invoices.shopId));
  await tx.update(invoices).set({ status: 'self_issue', pdfKey: null }).where(requested);
}

type Part = Pick<Invoice, 'id' | 'revision' | 'asked' | 'word'>;

/** The wholesaler's books hold both parts. The whole has a word only if each part that went out has its own. */
function combinedStanding(parts: Part[]): Pick<Invoice, 'asked' | 'word'> {
  const out = parts.flatMap(({ asked, word }) => (asked ? { asked, word } : []));
  if (!out[0]) return { asked: null, word: null };
  const totalAmount = sum(out.map(({ asked }) => asked.totalAmount));
  const isAllSaid = out.every(({ asked, word }) => word?.amount === asked.totalAmount);
  const said: Word | null = out.find(({ word }) => word?.differs)?.word ?? (isAllSaid ? out[0].word : null);
  return { asked: { ...out[0].asked, totalAmount }, word: said?.isIssued ? { ...said, amount: totalAmount } : said };
}

/** Keeps every total that either part went out with, and adds that of the two together. */
async function combineHandouts(tx: Tx, droppedId: string, keptId: string): Promise<void> {
  const { invoiceId, at } = invoiceHandouts;
  const [one, other] = await tx
    .selectDistinctOn([invoiceId])
    .from(invoiceHandouts)
    .where(inArray(invoiceId, [droppedId, keptId]))
    .orderBy(invoiceId, desc(at));
  await tx.execute(sql`
    update ${invoiceHandouts} set invoice_id = ${keptId} where invoice_id = ${droppedId}
    and total_amount not in (select total_amount from ${invoiceHandouts} where invoice_id = ${keptId})`);
  await tx.update(invoices).set({ pdfKey: null }).where(eq(invoices.id, droppedId));
  await dropHandouts(tx, [droppedId]);
  if (!one || !other) return;
  await tx
    .insert(invoiceHandouts)
    .values({
      invoiceId: keptId,
      supplyAmount: one.supplyAmount + other.supplyAmount,
      vatAmount: one.vatAmount + other.vatAmount,
      totalAmount: one.totalAmount + other.totalAmount,
      receiptList: [...one.receiptList, ...other.receiptList].sort((a, b) =>
        a.purchaseDate.localeCompare(b.purchaseDate),
      ),
      supplier: one.supplier,
      buyer: one.buyer,
    })
    .onConflictDoNothing();
}

async function combine(tx: Tx, dropped: Part, kept: Part): Promise<void> {
  await tx.update(receipts).set({ invoiceId: kept.id }).where(eq(receipts.invoiceId, dropped.id));
  for (const table of [invoiceAsks, invoiceEvents]) {
    await tx.update(table).set({ invoiceId: kept.id, revision: kept.revision }).where(eq(table.invoiceId, dropped.id));
  }
  await combineHandouts(tx, dropped.id, kept.id);
  await tx.delete(invoices).where(eq(invoices.id, dropped.id));
  await tx
    .update(invoices)
    .set(combinedStanding([kept, dropped]))
    .where(eq(invoices.id, kept.id));
}

const twin = alias(invoices, 'twin');

/** Each shop's pairs of one month and tax type, of which the two wholesalers have one each. */
function pairsOf(tx: Tx, fromId: string, intoId: string, which: SQL) {
  const part = ({ id, revision, asked, word }: typeof invoices | typeof twin) => ({ id, revision, asked, word });
  return tx
    .select({ from: part(invoices), into: part(twin), shop: shops.name, month: invoices.yearMonth })
    .from(invoices)
    .innerJoin(
      twin,
      and(eq(twin.shopId, invoices.shopId), eq(twin.yearMonth, invoices.yearMonth), eq(twin.taxType, invoices.taxType)),
    )
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .where(and(eq(invoices.wholesalerId, fromId), eq(twin.wholesalerId, intoId), which));
}

/**
 * With all shops locked. Refuses if two invoices would have to be combined and cannot: either is closed, both have
 * closed revisions, or they went out under different registration numbers. Moves the invoices that have no shop.
 */
export async function beginInvoiceMerge(tx: Tx, fromId: string, intoId: string): Promise<void> {
  const collides = sql<boolean>`(${invoices.closedAt} is not null or ${twin.closedAt} is not null
    or (${invoices.revision} > 1 and ${twin.revision} > 1)
    or ${invoices.asked} ->> 'buyerNo' <> ${twin.asked} ->> 'buyerNo'
    or ${invoices.asked} ->> 'supplierNo' <> ${twin.asked} ->> 'supplierNo')`;
  const [pair] = await pairsOf(tx, fromId, intoId, collides).limit(1);
  if (pair) throw new Refusal('merge_invoices_collide', { params: { shop: pair.shop, month: pair.month } });
  await tx
    .update(invoices)
    .set({ wholesalerId: intoId })
    .where(and(eq(invoices.wholesalerId, fromId), isNull(invoices.shopId)));
}

/**
 * After `beginInvoiceMerge`: moves these locked shops' invoices to the other wholesaler, combining two of the same month
 * and tax type. The caller moves the receipts' `wholesalerId`.
 */
export async function mergeInvoices(tx: Tx, fromId: string, intoId: string, shopIds: string[]): Promise<void> {
  const theirs = inArray(invoices.shopId, shopIds);
  const keptIds = [];
  for (const { from, into } of await pairsOf(tx, fromId, intoId, theirs)) {
    const [dropped, kept] = from.revision > 1 ? [into, from] : [from, into];
    await combine(tx, dropped, kept);
    keptIds.push(kept.id);
  }
  await resumInvoices(tx, keptIds);
  await tx
    .update(invoices)
    .set({ wholesalerId: intoId })
    .where(and(eq(invoices.wholesalerId, fromId), theirs));
  await followPartnership(tx, intoId, theirs);
}
