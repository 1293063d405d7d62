import type { EntryDraft } from '@flower/domain/entryDraft';
import { EVIDENCE_KINDS } from '@flower/domain/receipts';
import { isTaxSuggested } from '@flower/domain/suggestions';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { EDIT } from '@/hooks/entry/draftForm';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { SuggestionMark } from './SuggestionMark';

const MODES = ['exempt', 'taxable', 'vatIncluded'] as const;
type Mode = (typeof MODES)[number];

const taxTypeOf = (mode: Mode): EntryDraft['taxType'] => (mode === 'exempt' ? 'exempt' : 'taxable');

const after = <Value,>(values: readonly Value[], value: Value): Value =>
  values[(values.indexOf(value) + 1) % values.length]!;

/** One `half` of a split paper keeps its tax type, since the other half has the other. */
export function TaxSection({ half }: { half: boolean }): ReactElement {
  const { t } = useTranslation('entry');
  const { control, setValue } = useFormContext<EntryDraft>();
  const [taxType, vatIncluded, evidence, split] = useWatch({
    control,
    name: ['taxType', 'vatIncluded', 'evidence', 'split'],
  });
  const suggested = useWatch({ control, compute: (draft: EntryDraft) => isTaxSuggested(draft) });
  const mode = taxType === 'taxable' && vatIncluded ? 'vatIncluded' : taxType;
  const modes = MODES.filter((each) => !half || taxTypeOf(each) === taxType);

  function setMode(next: Mode): void {
    setValue('taxType', taxTypeOf(next), EDIT);
    setValue('vatIncluded', next === 'vatIncluded', EDIT);
    setValue('taxChosen', true, EDIT);
  }
  const setEvidence = (next: EntryDraft['evidence']): void => setValue('evidence', next, EDIT);
  const setSplit = (next: boolean): void => setValue('split', next, EDIT);

  useKeys({
    [SHORTCUTS.tax]: () => setMode(after(modes, mode)),
    [SHORTCUTS.evidence]: () => setEvidence(after(EVIDENCE_KINDS, evidence)),
    [SHORTCUTS.split]: () => half || setSplit(!split),
  });

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow">
          <Segmented
            label={t('tax.label')}
            options={modes.map((value) => ({ value, label: t(`tax.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          {suggested && <SuggestionMark standing="suggested" />}
        </View>
        <View className="max-w-full grow">
          <Segmented
            label={t('evidence.label')}
            options={EVIDENCE_KINDS.map((value) => ({ value, label: t(`evidence.${value}`) }))}
            value={evidence}
            onChange={setEvidence}
          />
        </View>
        {!half && <Checkbox label={t('split.label')} value={split} onChange={setSplit} />}
      </View>
      {evidence !== 'none' && <Text variant="caption">{t('evidence.hint')}</Text>}
      {split && <Text variant="caption">{t(`split.first.${taxType}`)}</Text>}
    </View>
  );
}
