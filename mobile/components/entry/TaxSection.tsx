import type { EntryDraft } from '@flower/domain/entryDraft';
import { EVIDENCE_KINDS } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

const MODES = ['exempt', 'taxable', 'vatIncluded'] as const;
const EDIT = { shouldDirty: true };

const after = <Value,>(values: readonly Value[], value: Value): Value =>
  values[(values.indexOf(value) + 1) % values.length]!;

export function TaxSection({ canSplit }: { canSplit: boolean }): ReactElement {
  const { t } = useTranslation('entry');
  const { control, setValue } = useFormContext<EntryDraft>();
  const [taxType, vatIncluded, evidence, split] = useWatch({
    control,
    name: ['taxType', 'vatIncluded', 'evidence', 'split'],
  });
  const mode = taxType === 'taxable' && vatIncluded ? 'vatIncluded' : taxType;

  function setMode(next: (typeof MODES)[number]): void {
    setValue('taxType', next === 'exempt' ? 'exempt' : 'taxable', EDIT);
    setValue('vatIncluded', next === 'vatIncluded', EDIT);
  }
  const setEvidence = (next: EntryDraft['evidence']): void => setValue('evidence', next, EDIT);
  const setSplit = (next: boolean): void => setValue('split', next, EDIT);

  useKeys({
    [SHORTCUTS.tax]: () => setMode(after(MODES, mode)),
    [SHORTCUTS.evidence]: () => setEvidence(after(EVIDENCE_KINDS, evidence)),
    [SHORTCUTS.split]: () => canSplit && setSplit(!split),
  });

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3">
        <Field label={t('tax.label')} className="min-w-64 flex-1">
          <Segmented
            label={t('tax.label')}
            options={MODES.map((value) => ({ value, label: t(`tax.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </Field>
        <Field
          label={t('evidence.label')}
          hint={evidence === 'none' ? undefined : t('evidence.hint')}
          className="min-w-64 flex-1"
        >
          <Segmented
            label={t('evidence.label')}
            options={EVIDENCE_KINDS.map((value) => ({ value, label: t(`evidence.${value}`) }))}
            value={evidence}
            onChange={setEvidence}
          />
        </Field>
      </View>
      {canSplit && (
        <Checkbox
          label={t('split.label')}
          hint={split ? t(`split.first.${taxType}`) : undefined}
          value={split}
          onChange={setSplit}
        />
      )}
    </View>
  );
}
