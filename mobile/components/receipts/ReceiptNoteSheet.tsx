import { MAX_NOTE_LENGTH, receiptPatchSchema } from '@flower/domain/receipts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useEditNote } from '@/hooks/receipts/useReceiptActions';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { isEntered, type ReceiptItem } from '@/utils/receipts/receiptRows';

const noteSchema = receiptPatchSchema.pick({ note: true });

export function ReceiptNoteSheet({ receipt, onClose }: { receipt: ReceiptItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: receipt.note ?? '' } });
  const edit = useEditNote(receipt);
  const submission = useSubmit(form, ({ note }) => edit.mutateAsync(note ?? '').then(onClose));
  return (
    <FormSheet
      title={t(receipt.note ? 'note.change' : 'note.add')}
      submitLabel={t('common:save')}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="note"
        label={t('note.label')}
        hint={t(isEntered(receipt) ? 'note.hintEntered' : 'note.hint')}
        maxLength={MAX_NOTE_LENGTH}
        inputClassName="min-h-24"
      />
    </FormSheet>
  );
}
