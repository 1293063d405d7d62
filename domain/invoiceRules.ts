import { seoulDate } from './dates';
import { isPastDue } from './dueDate';
import type { Invoice } from './invoices';
import { Refusal, type ProblemCode } from './problems';

export type InvoiceState = Pick<Invoice, 'status' | 'closedAt' | 'orphaned' | 'isPartner'>;

/** Open while `requested`, or `self_issue` and not yet marked received. A closed invoice never changes. */
export function isOpen({ closedAt }: Pick<Invoice, 'closedAt'>): boolean {
  return closedAt === null;
}

/** A later revision corrects an invoice that was issued already, so only the first can be overdue. */
export function isOverdue(invoice: Pick<Invoice, 'closedAt' | 'dueDate' | 'revision'>, today = seoulDate()): boolean {
  return isOpen(invoice) && invoice.revision === 1 && isPastDue(invoice.dueDate, today);
}

/** The totals other than today's that the wholesaler may have been given. If there are any, closing asks which it issued. */
export function earlierAmounts(invoice: Pick<Invoice, 'closedAt' | 'seenAmounts' | 'totalAmount'>): number[] {
  return isOpen(invoice) ? invoice.seenAmounts.filter((amount) => amount !== invoice.totalAmount) : [];
}

type Obstacle = ProblemCode | false;

const unlessOpenAs = (invoice: InvoiceState, status: Invoice['status'], otherwise: ProblemCode): Obstacle =>
  isOpen(invoice) ? invoice.status !== status && otherwise : 'invoice_closed';

const unlessIssued = (invoice: InvoiceState): Obstacle =>
  invoice.status === 'self_issue' ? 'invoice_self_issue' : isOpen(invoice) && 'invoice_not_issued';

const OBSTACLES = {
  issue: (invoice) => unlessOpenAs(invoice, 'requested', 'invoice_self_issue'),
  selfIssue: (invoice) => unlessOpenAs(invoice, 'requested', 'invoice_self_issue'),
  request: (invoice) =>
    unlessOpenAs(invoice, 'self_issue', 'invoice_not_self_issue') || (!invoice.isPartner && 'invoice_not_partner'),
  receive: (invoice) => unlessOpenAs(invoice, 'self_issue', 'invoice_not_self_issue'),
  email: unlessIssued,
  approve: (invoice) => isOpen(invoice) && 'invoice_not_issued',
  attach: (invoice) => isOpen(invoice) && invoice.status === 'self_issue' && 'invoice_self_issue',
  revise: (invoice) => isOpen(invoice) && 'invoice_still_open',
} satisfies Record<string, (invoice: InvoiceState) => Obstacle>;

export type InvoiceMove = keyof typeof OBSTACLES;

/** Why a move is refused, or undefined if it is allowed. */
export function moveObstacle(invoice: InvoiceState, move: InvoiceMove): ProblemCode | undefined {
  return invoice.orphaned ? 'invoice_orphaned' : OBSTACLES[move](invoice) || undefined;
}

export function canMove(invoice: InvoiceState, move: InvoiceMove): boolean {
  return !moveObstacle(invoice, move);
}

export function checkMove(invoice: InvoiceState, move: InvoiceMove): void {
  const obstacle = moveObstacle(invoice, move);
  if (obstacle) throw new Refusal(obstacle);
}
