import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { billOf, type Bill, type Payment, type Word } from '@flower/domain/invoiceWord';
import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { LinkHolder } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { invoiceAsks } from '../../db/schema/requests';
import { closeConfirmedOrphans } from './askedOrphans';
import { loadAskHeads, type AskHead } from './asks';
import { changeInSteps, recordInvoiceEvents, type InvoiceEvent } from './change';
import { idsOf, saveStandings, withWord } from './words';

/** What the wholesaler says of one row. With no `amount`, it did as it was asked. */
export interface RowAnswer {
  amount?: number;
  isIssued: boolean;
  note: string | null;
  payment?: Payment;
}

function wordFor(ask: AskHead, { amount = ask.totalAmount, isIssued, note }: RowAnswer): Word {
  return { by: 'wholesaler', amount, isIssued, differs: !isIssued || amount !== ask.totalAmount, note };
}

/** What this row leaves on the wholesaler's books, going by its answer. */
function billAfter(ask: AskHead): Bill {
  const { answer, before } = ask;
  if (!answer || answer.isIssued) return billOf({ ...ask, totalAmount: answer?.amount ?? ask.totalAmount });
  // Where it was not known whether anything had been issued, holding off means that nothing was.
  return before && ask.kind !== 'check' ? before : billOf({ ...ask, totalAmount: 0 });
}

/** The answer to an overtaken row counts only while nothing later has been said. */
function hearOvertaken(invoice: Invoice, ask: AskHead, answer: Word): Invoice {
  const isNews = isOpen(invoice) && !invoice.word && ask.revision === invoice.revision;
  return isNews && answer.amount !== invoice.asked?.totalAmount ? withWord(invoice, answer) : invoice;
}

/** `asks` are all the invoice's rows, before this answer. */
function hear(invoice: Invoice, asks: AskHead[], ask: AskHead, answer: Word): Invoice {
  if (!ask.isCurrent || !invoice.asked) return hearOvertaken(invoice, ask, answer);
  const bill = billAfter({ ...ask, answer });
  const asked = { ...bill, totalAmount: invoice.asked.totalAmount - billAfter(ask).totalAmount + bill.totalAmount };
  const answers = asks.filter(({ isCurrent }) => isCurrent).map((each) => (each === ask ? answer : each.answer));
  const said = answers.find((each) => each?.differs) ?? (answers.includes(null) ? null : answer);
  if (!said) return { ...(invoice.word?.differs ? withWord(invoice, null) : invoice), asked };
  return { ...withWord(invoice, said.isIssued ? { ...said, amount: asked.totalAmount } : said), asked };
}

/** `said` gives what is said of each row that is answered. The row's own `payment` is kept if `alone` is set. */
async function recordAnswers(
  tx: Tx,
  current: Invoice[],
  said: (ask: AskHead) => { answer: Word; payment?: Payment; alone?: true } | undefined,
): Promise<void> {
  const asks = await loadAskHeads(tx, inArray(invoiceAsks.invoiceId, idsOf(current)));
  const answered: Pick<AskHead, 'id' | 'answer' | 'payment'>[] = [];
  const events: InvoiceEvent[] = [];
  const standings = current.map((before) => {
    const own = asks.filter(({ invoiceId }) => invoiceId === before.id);
    let invoice = before;
    for (const ask of own) {
      const { answer, payment, alone } = said(ask) ?? {};
      if (!answer) continue;
      if (!isDeepStrictEqual(answer, ask.answer)) {
        invoice = hear(invoice, own, ask, answer);
        events.push({
          invoice,
          action: answer.differs ? 'differed' : 'confirmed',
          amount: answer.amount,
          note: answer.note,
        });
      }
      if (payment) invoice = { ...invoice, payment };
      ask.answer = answer;
      answered.push({ id: ask.id, answer, payment: (alone && payment) || ask.payment });
    }
    return invoice;
  });
  await tx.execute(sql`
    update ${invoiceAsks} set answer = s.answer, payment = s.payment
    from jsonb_to_recordset(${JSON.stringify(answered)}::text::jsonb) s (id int, answer jsonb, payment text)
    where ${invoiceAsks.id} = s.id and ${inArray(invoiceAsks.id, idsOf(answered))}`);
  await saveStandings(
    tx,
    standings.filter((invoice) => !invoice.orphaned || isOpen(invoice)),
  );
  await recordInvoiceEvents(tx, events);
  await closeConfirmedOrphans(tx, standings);
}

/** "Issued all": answers each row of the request that has no answer. What was said of a single row stands. */
export async function answerAll(services: Services, holder: LinkHolder, payment: Payment | undefined): Promise<void> {
  const rows = await services.db
    .select({ id: invoiceAsks.invoiceId })
    .from(invoiceAsks)
    .where(eq(invoiceAsks.requestId, holder.recordId));
  await changeInSteps(services, holder, idsOf(rows), (tx, current) =>
    recordAnswers(tx, current, (ask) =>
      ask.requestId === holder.recordId && (ask.isCurrent || !ask.answer)
        ? { answer: ask.answer ?? wordFor(ask, { isIssued: true, note: null }), payment: ask.payment ?? payment }
        : undefined,
    ),
  );
}

/** Answers one row of the request, or changes its answer for as long as nobody has acted on that. */
export async function answerRow(services: Services, holder: LinkHolder, askId: number, said: RowAnswer): Promise<void> {
  const [row] = await loadAskHeads(
    services.db,
    and(eq(invoiceAsks.id, askId), eq(invoiceAsks.requestId, holder.recordId)),
  );
  await changeInSteps(services, holder, [found(row).invoiceId], (tx, current) =>
    recordAnswers(tx, current, (ask) => {
      if (ask.id !== askId) return undefined;
      if (ask.answer && !ask.isCurrent) throw new Refusal('request_row_overtaken');
      const answer = wordFor(ask, said);
      const repeatsHometax = ask.answer?.by === 'hometax' && !answer.differs;
      return { answer: repeatsHometax ? ask.answer! : answer, payment: said.payment, alone: true };
    }),
  );
}
