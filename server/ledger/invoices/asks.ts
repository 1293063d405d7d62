import type { Invoice } from '@flower/domain/invoices';
import { askKind, billOf, type AskKind } from '@flower/domain/invoiceWord';
import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { recordInvoiceEvents } from './change';
import { loadInvoiceContents, type InvoiceContent } from './content';
import { recordHandouts } from './handouts';
import { idsOf, overtakeAsks, saveStandings, withWord } from './words';

/** A row as it went to the wholesaler, without its receipts. `status` is its invoice's today. */
export type AskHead = Omit<typeof invoiceAsks.$inferSelect, 'receiptList'> &
  Pick<Invoice, 'yearMonth' | 'taxType' | 'status'>;
export type Ask = AskHead & Pick<InvoiceContent, 'receipts'>;

/** Whether the next request has something to say of this invoice. A confirmed one may have changed since. */
export function needsAsking({ askState, asked, totalAmount, renumbered }: Invoice): boolean {
  if (askState !== 'confirmed') return askState === 'to_ask';
  if (totalAmount <= 0 && asked?.totalAmount === 0) return false;
  return renumbered || asked?.totalAmount !== totalAmount;
}

export function kindOfAsk(invoice: Invoice, parties: Pick<InvoiceContent, 'supplier' | 'buyer'>): AskKind {
  return askKind(
    invoice.asked,
    billOf({ ...parties, totalAmount: invoice.totalAmount }),
    invoice.seenAmounts.length > 0,
  );
}

/**
 * Freezes a row for each of these invoices, which need asking and were read within this change. With no request, they
 * leave in a downloaded file. Returns the rows' ids, in the same order.
 */
export async function recordAsks(tx: Tx, wanted: Invoice[], requestId: string | null): Promise<number[]> {
  const contents = await loadInvoiceContents(tx, inArray(invoices.id, idsOf(wanted)));
  const pairs = wanted.map((invoice) => ({ invoice, content: contents.find(({ id }) => id === invoice.id)! }));
  const rows = pairs.map(({ invoice, content }) => {
    const { revision, revisionReason, supplyAmount, vatAmount, totalAmount, supplier, buyer } = content;
    const onForm = invoice.seenAmounts.at(-1);
    return {
      ...{ requestId, revision, revisionReason, supplyAmount, vatAmount, totalAmount, supplier, buyer },
      invoiceId: invoice.id,
      kind: kindOfAsk(invoice, content),
      before: invoice.asked ?? (onForm === undefined ? null : billOf({ ...content, totalAmount: onForm })),
      receiptList: content.receipts,
    };
  });
  await overtakeAsks(
    tx,
    wanted.filter(({ asked }) => asked),
  );
  const made = await tx.insert(invoiceAsks).values(rows).returning({ id: invoiceAsks.id });
  await recordHandouts(tx, contents);
  await saveStandings(
    tx,
    pairs.map(({ invoice, content }) => {
      // What was confirmed at another total still was issued. At this total, it would pass for the new row's answer.
      const { word } = invoice;
      return { ...withWord(invoice, word?.amount === invoice.totalAmount ? null : word), asked: billOf(content) };
    }),
  );
  await recordInvoiceEvents(
    tx,
    wanted.map((invoice) => ({ invoice, action: 'asked', amount: invoice.totalAmount })),
  );
  return idsOf(made);
}

const { receiptList, ...askColumns } = getTableColumns(invoiceAsks);
const headFields = { ...askColumns, yearMonth: invoices.yearMonth, taxType: invoices.taxType, status: invoices.status };
const itsInvoice = eq(invoices.id, invoiceAsks.invoiceId);

export function loadAskHeads(db: Db, which: SQL | undefined): Promise<AskHead[]> {
  return db.select(headFields).from(invoiceAsks).innerJoin(invoices, itsInvoice).where(which).orderBy(invoiceAsks.id);
}

export function loadAsks(db: Db, which: SQL | undefined): Promise<Ask[]> {
  return db
    .select({ ...headFields, receipts: receiptList })
    .from(invoiceAsks)
    .innerJoin(invoices, itsInvoice)
    .where(which)
    .orderBy(invoiceAsks.id);
}
