import { rejectionSchema, type Rejection } from '@flower/domain/entry';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useKeys } from '@/hooks/ui/useKeys';
import { useRejection } from '@/hooks/entry/useReceiptEntry';
import { useSubmit } from '@/hooks/ui/useSubmit';

const REASONS = ['blurred', 'dark', 'cutOff', 'notReceipt', 'duplicate'] as const;
export type QuickReason = (typeof REASONS)[number];

interface Props {
  receiptId: string;
  version: number;
  preset: QuickReason | undefined;
  onRejected: () => void;
  onClose: () => void;
}

export function RejectSheet({ receiptId, version, preset, onRejected, onClose }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const hasKeyboard = useHasKeyboard();
  const valuesFor = (reason?: QuickReason): Rejection => ({
    rejectReason: reason ? t(`reject.reasons.${reason}`) : '',
    duplicate: reason === 'duplicate',
  });
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: valuesFor(preset) });
  const { rejectReason } = useWatch({ control: form.control });
  const rejection = useRejection(receiptId);
  const submission = useSubmit(form, (values) => rejection.mutateAsync({ ...values, version }).then(onRejected));
  const chosen = REASONS.find((reason) => t(`reject.reasons.${reason}`) === rejectReason);
  const choose = (reason?: QuickReason): void => form.reset(valuesFor(reason));

  const reasonKeys = Object.fromEntries(REASONS.map((reason, index) => [`Alt+${index + 1}`, () => choose(reason)]));
  useKeys({ ...reasonKeys, 'Ctrl+Enter': submission.submit }, ({ inSheet }) => inSheet);

  return (
    <FormSheet
      title={t('reject.title')}
      submitLabel={t('reject.confirm')}
      submission={submission}
      dirty={Boolean(rejectReason) && !chosen}
      onClose={onClose}
    >
      <Chips
        label={t('reject.quick')}
        options={REASONS.map((value) => ({ value, label: t(`reject.short.${value}`) }))}
        value={chosen}
        onChange={choose}
      />
      <FormTextField
        control={form.control}
        name="rejectReason"
        label={t('reject.reason')}
        hint={hasKeyboard ? t('reject.keys') : undefined}
        autoFocus={hasKeyboard}
        onSubmitEditing={submission.submit}
      />
      <FormCheckbox control={form.control} name="duplicate" label={t('reject.noRetake')} />
    </FormSheet>
  );
}
