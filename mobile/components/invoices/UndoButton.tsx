import { undoableRevision } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUndoReceived } from '@/hooks/invoices/useInvoices';
import { showToast } from '@/store/toast';

/** Takes back Received, or a form's cancellation. Nothing shows where there is none to take back. */
export function UndoButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('collect', { keyPrefix: 'undo' });
  const undo = useUndoReceived(invoice.id);
  const [askedAbout, setAskedAbout] = useState<number>();
  const revision = undoableRevision(invoice);
  return (
    <>
      {revision !== undefined && (
        <Button
          variant="quiet"
          icon="arrow-undo-outline"
          label={t(invoice.stage === 'cancelled' ? 'action' : 'received')}
          onPress={() => setAskedAbout(revision)}
        />
      )}
      <ConfirmSheet
        visible={askedAbout !== undefined}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
        onConfirm={() => undo.mutateAsync(askedAbout!).then(() => showToast(t('done')))}
        onClose={() => setAskedAbout(undefined)}
      />
    </>
  );
}
