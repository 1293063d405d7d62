import { isOpen, isVoid } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { differsInVat, isKnownIssued, type AskState, type Witness } from '@flower/domain/invoiceWord';

export type Standing = AskState | Witness | 'otherVat' | 'void' | 'cancelled' | 'orphaned';

/** The most that can be said of an invoice that is not the owner's to get: how far it has come, or on whose word. */
export function standingOf(invoice: Invoice): Standing {
  if (invoice.orphaned) return 'orphaned';
  if (isVoid(invoice)) return isOpen(invoice) ? 'void' : 'cancelled';
  if (invoice.askState === 'differing') return differsInVat(invoice) ? 'otherVat' : 'differing';
  if (isKnownIssued(invoice)) return invoice.word!.by;
  if (isOpen(invoice)) return invoice.askState ?? 'to_ask';
  return invoice.status === 'self_issue' ? 'owner' : 'operator';
}
