import { isOpen } from '@flower/domain/invoiceRules';
import { MAX_SELECTION, type Invoice, type InvoiceOutcome } from '@flower/domain/invoices';
import { api } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';

export type SelectionAction = 'issueAndEmail' | 'issue' | 'email';

export interface SelectionResult {
  invoice: Invoice;
  issued: boolean;
  queued: boolean;
  /** Why it got no further. */
  problem?: string;
}

const CALL_OPTIONS = { timeout: 60_000 };

const needsIssuing = ({ stage }: Invoice): boolean => stage === 'to_issue';
const needsEmailing = ({ stage }: Invoice): boolean => stage === 'to_email' || stage === 'undelivered';

/** Issuing it would be the operator's own statement. */
export function isUnconfirmed(invoice: Invoice): boolean {
  return needsIssuing(invoice) && invoice.askState !== 'confirmed';
}

/** The part of a selection that an action has work to do on. */
export function subjectsOf(selection: Invoice[], action: SelectionAction): Invoice[] {
  return selection.filter(
    (invoice) => (action !== 'email' && needsIssuing(invoice)) || (action !== 'issue' && needsEmailing(invoice)),
  );
}

/** Whether it was issued just as she saw it: by another desk, or by an earlier try whose reply was lost. */
async function isIssuedAsShown({ id, revision, totalAmount }: Invoice): Promise<boolean> {
  const now = await api.get(`/invoices/${id}`);
  return !isOpen(now) && now.status !== 'self_issue' && now.revision === revision && now.totalAmount === totalAmount;
}

/** Makes one call for these results and notes what came of each. */
async function step(
  results: SelectionResult[],
  done: 'issued' | 'queued',
  call: () => Promise<{ results: InvoiceOutcome[] }>,
): Promise<void> {
  if (results.length === 0) return;
  const reply = await call();
  for (const [index, { ok, error }] of reply.results.entries()) {
    const result = results[index]!;
    if (ok || (error?.code === 'invoice_closed' && (await isIssuedAsShown(result.invoice)))) result[done] = true;
    else result.problem = error?.message;
  }
}

async function runChunk(chunk: SelectionResult[], action: SelectionAction): Promise<void> {
  const toIssue = chunk.filter(({ invoice }) => needsIssuing(invoice));
  const items = toIssue.map(({ invoice }) => ({
    id: invoice.id,
    shownAmount: invoice.totalAmount,
    shownRevision: invoice.revision,
    shownUnderReview: 0,
  }));
  await step(toIssue, 'issued', () => api.post('/invoices/issue', { items }, CALL_OPTIONS));
  const toEmail = action === 'issue' ? [] : chunk.filter(({ problem }) => !problem);
  const ids = toEmail.map(({ invoice }) => invoice.id);
  await step(toEmail, 'queued', () => api.post('/invoices/email', { ids }, CALL_OPTIONS));
}

/**
 * Works through the invoices a call's worth at a time, and gives a result for each. A call that fails as a whole stops
 * the rest, and its reason goes on everything that was left. Running it again repeats nothing.
 */
export async function actOnSelection(
  invoices: Invoice[],
  action: SelectionAction,
  onProgress: (done: number) => void,
): Promise<SelectionResult[]> {
  const results = invoices.map((invoice): SelectionResult => ({ invoice, issued: false, queued: false }));
  for (let done = 0; done < results.length; done += MAX_SELECTION) {
    onProgress(done);
    try {
      await runChunk(results.slice(done, done + MAX_SELECTION), action);
    } catch (error) {
      for (const result of results.slice(done)) result.problem ??= errorMessage(error);
      break;
    }
  }
  return results;
}

/** The action that takes a selection furthest. */
export function fullestAction(selection: Invoice[]): SelectionAction {
  return selection.some(needsIssuing) ? 'issueAndEmail' : 'email';
}
