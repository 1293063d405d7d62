import { monthOf, seoulDate } from './dates';
import { isPastDue } from './dueDate';
import type { Invoice } from './invoices';
import { isKnownIssued } from './invoiceWord';
import { amountsFromSupply } from './money';
import { Refusal, type ProblemCode } from './problems';
import { followsClosing } from './revisionReasons';

export type InvoiceState = Pick<Invoice, 'status' | 'closedAt' | 'orphaned' | 'isPartner'>;

/** Open while `requested`, or `self_issue` and not yet marked received. A closed invoice never changes. */
export function isOpen({ closedAt }: Pick<Invoice, 'closedAt'>): boolean {
  return closedAt === null;
}

/** It has no receipts left, so whatever the wholesaler issued for it is to be cancelled, or has been. */
export function isVoid({ receiptCount }: Pick<Invoice, 'receiptCount'>): boolean {
  return receiptCount === 0;
}

/** A later revision corrects an invoice that was issued already, so only the first can be overdue. */
export function isOverdue(
  invoice: Pick<Invoice, 'closedAt' | 'dueDate' | 'revision' | 'receiptCount' | 'orphaned'>,
  today = seoulDate(),
): boolean {
  if (invoice.orphaned) return false;
  return isOpen(invoice) && invoice.revision === 1 && !isVoid(invoice) && isPastDue(invoice.dueDate, today);
}

/** The totals other than today's that the wholesaler may have issued. If there are any, closing asks which it did. */
export function earlierAmounts(
  invoice: Pick<Invoice, 'closedAt' | 'seenAmounts' | 'totalAmount' | 'vatAmount' | 'word' | 'askState'>,
): number[] {
  if (!isOpen(invoice) || (invoice.askState === 'confirmed' && isKnownIssued(invoice))) return [];
  return invoice.seenAmounts.filter((amount) => amount !== invoice.totalAmount);
}

/** The revision whose Received can be undone: this one, or the one before if receiving that opened this. */
export function undoableRevision(
  invoice: Pick<Invoice, 'status' | 'closedAt' | 'revision' | 'revisionReason' | 'orphaned'>,
): number | undefined {
  if (invoice.status !== 'self_issue' || invoice.orphaned) return undefined;
  if (!isOpen(invoice)) return invoice.revision;
  return followsClosing(invoice.revisionReason) ? invoice.revision - 1 : undefined;
}

export function hasReceiptUnderReview({ underReviewCount }: Pick<Invoice, 'underReviewCount'>): boolean {
  return underReviewCount > 0;
}

export function isMonthRunning(yearMonth: string, today = seoulDate()): boolean {
  return yearMonth >= monthOf(today);
}

const REFUSED_VAT_DRIFT = 10;

/** How far the receipts' summed VAT lies from a tenth of the supply, where other programs may refuse that; else 0. */
export function vatDrift({
  supplyAmount,
  vatAmount,
  taxType,
}: Pick<Invoice, 'supplyAmount' | 'vatAmount' | 'taxType'>): number {
  const drift = vatAmount - amountsFromSupply(supplyAmount, taxType).vatAmount;
  return Math.abs(drift) >= REFUSED_VAT_DRIFT ? drift : 0;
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
