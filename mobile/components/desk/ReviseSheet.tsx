import { revisionInputSchema, type Invoice } from '@flower/domain/invoices';
import { REVISION_REASONS } from '@flower/domain/revisionReasons';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useReviseInvoice } from '@/hooks/invoices/useInvoices';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { currentLanguage } from '@/utils/format/i18n';

export function ReviseSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const { id, lateCount, scannedCount } = invoice;
  const revise = useReviseInvoice(id);
  const form = useForm({
    resolver: zodResolver(revisionInputSchema),
    defaultValues: {
      reason: lateCount > 0 ? REVISION_REASONS.lateReceipts[currentLanguage()] : '',
      includeScanProxy: false,
    },
  });
  const submission = useSubmit(form, (input) => revise.mutateAsync(input).then(onClose));
  return (
    <FormSheet title={t('action.revise')} submitLabel={t('action.revise')} {...{ submission, onClose }}>
      <Text>{t('revise.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('revise.reason')}
        hint={t('revise.reasonHint')}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      {scannedCount > 0 && (
        <FormCheckbox
          control={form.control}
          name="includeScanProxy"
          label={t('create.includeScanned', { count: scannedCount })}
          hint={t('create.scannedHint')}
        />
      )}
    </FormSheet>
  );
}
