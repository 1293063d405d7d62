import { ownerCanComplain, ownerCanDelete, ownerCanEdit } from '@flower/domain/receipts';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { leaveOutSheet, sendAsNewReceipt } from '@/store/captures/queue';
import { retryUploads } from '@/store/captures/uploader';
import { sheetToLeaveOut } from '@/utils/capture/refusal';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { ComplaintSheet } from './ComplaintSheet';
import { DeleteReceiptSheet } from './DeleteReceiptSheet';
import { EditReceiptSheet } from './EditReceiptSheet';
import { ReceiptNoteSheet } from './ReceiptNoteSheet';

interface Props {
  receipt: ReceiptItem;
  copyCount: number;
  /** The way to the chat about it. */
  chat: ReactNode;
}

/** What an owner may do with a receipt as it now stands. */
export function OwnerActions({ receipt, copyCount, chat }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const [open, setOpen] = useState<'complaint' | 'edit' | 'note' | 'delete'>();
  const queued = receipt.status === 'uploading';
  // A retake whose receipt has been deleted.
  const orphaned = queued && receipt.capture.refusal === 'not_found';
  const refused = queued && sheetToLeaveOut(receipt.capture);
  const close = (): void => setOpen(undefined);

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
      {refused && (
        <Button
          label={t('queue.sendRest', { name: refused.name })}
          icon="cloud-upload-outline"
          onPress={() => leaveOutSheet(receipt.capture, refused.at)}
        />
      )}
      {queued && !orphaned && (
        <Button
          label={t('queue.retry')}
          variant={refused ? 'secondary' : 'primary'}
          icon="refresh"
          onPress={retryUploads}
        />
      )}
      {!queued && ownerCanComplain(receipt) && (
        <Button
          label={t(receipt.complaint ? 'complaint.more' : 'complaint.start')}
          variant="secondary"
          icon="flag-outline"
          onPress={() => setOpen('complaint')}
        />
      )}
      {(queued || ownerCanEdit(receipt)) && (
        <Button label={t('detail.edit')} variant="secondary" icon="calendar-outline" onPress={() => setOpen('edit')} />
      )}
      <Button
        label={t(receipt.note ? 'note.change' : 'note.add')}
        variant="secondary"
        icon="create-outline"
        onPress={() => setOpen('note')}
      />
      {chat}
      {(queued || ownerCanDelete(receipt)) && (
        <Button
          label={t(queued ? 'detail.discard' : 'detail.delete')}
          variant="danger"
          icon="trash-outline"
          onPress={() => setOpen('delete')}
        />
      )}
      {open === 'complaint' && <ComplaintSheet receiptId={receipt.id} onClose={close} />}
      {open === 'edit' && <EditReceiptSheet receipt={receipt} onClose={close} />}
      {open === 'note' && <ReceiptNoteSheet receipt={receipt} onClose={close} />}
      {open === 'delete' && <DeleteReceiptSheet receipt={receipt} copyCount={copyCount} onClose={close} />}
    </>
  );
}
