import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useInvoicePdf } from '@/hooks/desk/useDesk';

export function RemovePdfSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const pdf = useInvoicePdf(invoice.id);
  return (
    <ConfirmSheet
      visible
      danger
      title={t('pdf.removeQuestion')}
      message={t(isOpen(invoice) ? 'pdf.removeOpen' : 'pdf.removeIssued')}
      confirmLabel={t('action.removePdf')}
      onConfirm={() => pdf.mutateAsync('remove')}
      onClose={onClose}
    />
  );
}
