import { seoulDate } from '@flower/domain/dates';
import { earliestScanDate, RETURN_OPTIONS } from '@flower/domain/scans';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { useMe } from '@/hooks/account/useMe';
import { useApplyForScan } from '@/hooks/scans/useScans';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { applicationFormSchema } from '@/utils/scans/scanForms';

export function ScanApplicationForm(): ReactElement {
  const { t } = useTranslation('scans');
  const today = seoulDate();
  const earliest = earliestScanDate();
  const thisJanuary = `${today.slice(0, 4)}-01-01`;
  const returnAddress = useMe()?.shop?.address ?? '';
  const form = useForm({
    resolver: zodResolver(applicationFormSchema),
    defaultValues: { fromDate: thisJanuary, estCount: '', returnOption: 'return' as const, returnAddress },
  });
  const { control } = form;
  const { field: from, fieldState } = useController({ control, name: 'fromDate' });
  const { field: afterwards } = useController({ control, name: 'returnOption' });
  const apply = useApplyForScan();
  const submission = useSubmit(form, (application) => apply.mutateAsync(application));

  return (
    <>
      <Card icon="mail" title={t('intro.title')}>
        <Text>{t('intro.body')}</Text>
      </Card>
      <DateField
        label={t('fromDate')}
        value={from.value}
        onChange={from.onChange}
        min={earliest}
        max={today}
        error={useFieldMessage(fieldState.error)}
      />
      <Chips
        label={t('startYear')}
        options={[thisJanuary, earliest].map((value) => ({ value, label: t('january', { year: value.slice(0, 4) }) }))}
        value={from.value}
        onChange={from.onChange}
      />
      <FormTextField
        control={control}
        name="estCount"
        label={t('estCount')}
        hint={t('estCountHint')}
        inputMode="numeric"
      />
      <Field label={t('returnOption')}>
        <Segmented
          label={t('returnOption')}
          options={RETURN_OPTIONS.map((value) => ({ value, label: t(`returnOptions.${value}`) }))}
          value={afterwards.value}
          onChange={afterwards.onChange}
        />
      </Field>
      {afterwards.value === 'return' && (
        <FormTextField
          control={control}
          name="returnAddress"
          label={t('returnAddress')}
          hint={t('returnAddressHint')}
          maxLength={200}
        />
      )}
      <Notice tone="info" message={t('tooLateForInvoice')} />
      <SubmitButton label={t('apply')} submission={submission} />
      <LeaveGuard active={form.formState.isDirty && !submission.busy} />
    </>
  );
}
