import { ownerCanDelete, ownerCanEdit } from '@flower/domain/receipts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/components/ui/ScreenHeader';
import { useDeleteReceipt } from '@/hooks/receipts/useReceiptActions';
import { sendAsNewReceipt } from '@/store/captures/queue';
import { retryUploads } from '@/store/captures/uploader';
import { showToast } from '@/store/toast';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { EditReceiptSheet } from './EditReceiptSheet';

/** What an owner may do with a receipt as it now stands. */
export function OwnerActions({ receipt }: { receipt: ReceiptItem }): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const [open, setOpen] = useState<'edit' | 'delete' | 'discard'>();
  const remove = useDeleteReceipt(receipt);
  const queued = receipt.status === 'uploading';
  // A retake whose receipt has been deleted.
  const orphaned = queued && receipt.capture.refusal === 'not_found';
  const removal = queued ? 'discard' : 'delete';
  const close = (): void => setOpen(undefined);

  async function confirmRemoval(): Promise<void> {
    await remove.mutateAsync();
    showToast(t(queued ? 'detail.discarded' : 'detail.deleted'));
    if (!queued || !receipt.capture.retake) goBack();
  }

  return (
    <>
      {orphaned && (
        <Button
          label={t('queue.asNew')}
          icon="add"
          onPress={async () => {
            await sendAsNewReceipt(receipt.capture);
            router.replace(`/receipt/${receipt.capture.id}`);
          }}
        />
      )}
      {queued && !orphaned && <Button label={t('queue.retry')} icon="refresh" onPress={retryUploads} />}
      {(queued || ownerCanEdit(receipt)) && (
        <Button label={t('detail.edit')} variant="secondary" icon="create-outline" onPress={() => setOpen('edit')} />
      )}
      {(queued || ownerCanDelete(receipt)) && (
        <Button label={t(`detail.${removal}`)} variant="danger" icon="trash-outline" onPress={() => setOpen(removal)} />
      )}
      {open === 'edit' && <EditReceiptSheet receipt={receipt} onClose={close} />}
      {/* If the photo uploads while she is asked, the question is no longer the same one, and closes. */}
      <ConfirmSheet
        visible={open === removal}
        title={t(`detail.${removal}Title`)}
        message={t(`detail.${removal}Message`)}
        confirmLabel={t('common:delete')}
        danger
        onConfirm={confirmRemoval}
        onClose={close}
      />
    </>
  );
}
