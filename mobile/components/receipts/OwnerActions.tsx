import { ownerCanComplain, ownerCanDelete, ownerCanEdit } from '@flower/domain/receipts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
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
  const close = (): void => setOpen(undefined);

  return (
    <>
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
