import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRecordCancellation } from '@/hooks/desk/useSettling';

export function CancellationSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settling', { keyPrefix: 'void' });
  const record = useRecordCancellation(invoice);
  return (
    <ConfirmSheet
      visible
      title={t('question')}
      message={t('statement')}
      confirmLabel={t('action')}
      cancelLabel={t('notYet')}
      onConfirm={() => record.mutateAsync()}
      onClose={onClose}
    />
  );
}
