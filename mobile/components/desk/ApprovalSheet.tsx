import { formatApprovalNo } from '@flower/domain/approvalNo';
import { closingSchema, type Invoice } from '@flower/domain/invoices';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRecordApprovalNo } from '@/hooks/invoices/useInvoices';
import { useSubmit } from '@/hooks/ui/useSubmit';

export function ApprovalSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['desk', 'settling', 'common']);
  const record = useRecordApprovalNo(invoice.id);
  const form = useForm({
    resolver: zodResolver(closingSchema),
    defaultValues: { approvalNo: formatApprovalNo(invoice.approvalNo ?? '') },
  });
  const submission = useSubmit(form, ({ approvalNo = null }) => record.mutateAsync(approvalNo).then(onClose));
  return (
    <FormSheet title={t('action.approval')} submitLabel={t('common:save')} {...{ submission, onClose }}>
      <FormTextField
        control={form.control}
        name="approvalNo"
        label={t('approvalNo')}
        hint={t('settling:issue.approvalHint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
