import { isVoid } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { CancelFormSheet } from './CancelFormSheet';
import { ReceiveSheet } from './ReceiveSheet';

/** An open form ends as received or, with no receipts left, as cancelled. */
export function FinishFormSheet(props: { invoice: Invoice; onClose: () => void }): ReactElement {
  return isVoid(props.invoice) ? <CancelFormSheet {...props} /> : <ReceiveSheet {...props} />;
}
