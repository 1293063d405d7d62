import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRecordCancellation } from '@/hooks/desk/useSettling';
import { showToast } from '@/store/toast';
import { formatMonth } from '@/utils/format/format';

export function CancelFormSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('collect', { keyPrefix: 'cancel' });
  const cancel = useRecordCancellation(invoice);
  return (
    <ConfirmSheet
      visible
      title={t('title')}
      message={`${invoice.wholesalerName} · ${formatMonth(invoice.yearMonth)}`}
      confirmLabel={t('action')}
      cancelLabel={t('notYet')}
      onConfirm={() => cancel.mutateAsync().then(() => showToast(t('done')))}
      onClose={onClose}
    />
  );
}
