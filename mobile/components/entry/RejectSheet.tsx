import { rejectionSchema, type Rejection } from '@flower/domain/entry';
import type { Receipt } from '@flower/domain/receipts';
import { PRESET_REASONS, REJECT_PRESETS, type RejectPreset } from '@flower/domain/rejections';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRejection } from '@/hooks/entry/useReceiptEntry';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useKeys } from '@/hooks/ui/useKeys';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { NeighbourPicker } from './NeighbourPicker';

interface Props {
  receipt: Receipt;
  /** Its probable duplicate. */
  suspect: Receipt | undefined;
  onRejected: () => void;
  onClose: () => void;
}

export function RejectSheet({ receipt, suspect, onRejected, onClose }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const hasKeyboard = useHasKeyboard();
  const [original, setOriginal] = useState(suspect?.shopId === receipt.shopId ? suspect : undefined);
  const valuesFor = (preset?: RejectPreset): Rejection => ({
    rejectReason: preset ? PRESET_REASONS[preset][language] : '',
    duplicate: preset === 'duplicate',
  });
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: valuesFor(original && 'duplicate') });
  const { rejectReason, duplicate } = useWatch({ control: form.control });
  const rejection = useRejection(receipt.id);
  const submission = useSubmit(form, (values) =>
    rejection
      .mutateAsync({ ...values, duplicateOf: duplicate ? original?.id : undefined, version: receipt.version })
      .then(onRejected),
  );
  const chosen = REJECT_PRESETS.find((preset) => PRESET_REASONS[preset][language] === rejectReason);
  const choose = (preset?: RejectPreset): void => form.reset(valuesFor(preset));

  const presetKeys = REJECT_PRESETS.map((preset, index) => [`Alt+${index + 1}`, () => choose(preset)]);
  useKeys({ ...Object.fromEntries(presetKeys), 'Ctrl+Enter': submission.submit }, ({ inSheet }) => inSheet);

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
        options={REJECT_PRESETS.map((value) => ({ value, label: t(`reject.short.${value}`) }))}
        value={chosen}
        onChange={choose}
      />
      <FormTextField
        control={form.control}
        name="rejectReason"
        label={t('reject.reason')}
        hint={hasKeyboard ? t(duplicate ? 'reject.originalKeys' : 'reject.keys') : undefined}
        autoFocus={hasKeyboard}
        onSubmitEditing={submission.submit}
      />
      <FormCheckbox control={form.control} name="duplicate" label={t('reject.noRetake')} />
      {duplicate && (
        <NeighbourPicker receipt={receipt} label={t('reject.original')} value={original} onChange={setOriginal} />
      )}
    </FormSheet>
  );
}
