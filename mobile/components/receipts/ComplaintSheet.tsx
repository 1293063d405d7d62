import { MAX_REMARK_LENGTH, remarkSchema } from '@flower/domain/receiptMessages';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useComplaint } from '@/hooks/receipts/useReceiptTalk';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';

export function ComplaintSheet({ receiptId, onClose }: { receiptId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('receipts');
  const form = useForm({ resolver: zodResolver(remarkSchema), defaultValues: { text: '' } });
  const complaint = useComplaint(receiptId);
  const submission = useSubmit(form, async ({ text }) => {
    await complaint.mutateAsync(text);
    showToast(t('complaint.sent'));
    onClose();
  });
  return (
    <FormSheet title={t('complaint.start')} submitLabel={t('complaint.send')} submission={submission} onClose={onClose}>
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('complaint.label')}
        placeholder={t('complaint.example')}
        hint={t('complaint.hint')}
        maxLength={MAX_REMARK_LENGTH}
        inputClassName="min-h-24"
      />
    </FormSheet>
  );
}
