import { mismatch } from '@flower/domain/entry';
import { tallyDraft, type EntryDraft } from '@flower/domain/entryDraft';
import { hasSuggestedAmount } from '@flower/domain/suggestions';
import { readAmount } from '@flower/domain/typed';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Revealed } from '@/components/ui/RevealingScroll';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { errorMessage } from '@/utils/api/errors';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { formatWon } from '@/utils/format/format';
import { FigureInput } from './FigureInput';
import { TallyFigures } from './TallyFigures';

/** The paper's own sum, and how the lines stand against it. Enter here saves. */
export function TotalsSection({ onSave, tools }: { onSave: () => void; tools: ReactNode }): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, getValues } = useFormContext<EntryDraft>();
  const tally = useWatch({ control, compute: tallyDraft });
  const { linesTotal, stated, vatIncluded } = tally;
  const fault = useFormState({ control, name: 'stated' }).errors.stated;
  const plainError = useFieldMessage(fault);
  const gap = stated === undefined ? undefined : stated - linesTotal;
  const gapError = gap && stated !== undefined ? errorMessage(mismatch(linesTotal, stated)) : undefined;
  const error = fault?.message === 'lines_mismatch' ? gapError : plainError;
  // The sum of what a machine read stays unseen until she has given the paper's, or she could copy it.
  const veiled = useWatch({ control, compute: hasSuggestedAmount }) && gap !== 0 && fault?.message !== 'lines_mismatch';
  const label = t(vatIncluded ? 'totals.printedTotal' : 'totals.supplyAmount');

  return (
    <View className="gap-1 rounded-2xl bg-card px-3 py-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Field label={label} className="min-w-40 flex-1">
          <FigureInput
            name="stated"
            label={label}
            error={error}
            read={readAmount}
            placeholder={t('totals.asWritten')}
            enterKeyHint="done"
            onEnter={onSave}
            keys={{ ArrowUp: () => focus.moveTo(`lines.${getValues('lines').length - 1}.itemName`) }}
          />
        </Field>
        {tools}
        {veiled ? (
          <Text variant="caption" className="min-w-48 flex-[2] self-center">
            {t('reading.typeSum')}
          </Text>
        ) : (
          <View className="min-w-48 flex-[2] items-end justify-between">
            <View aria-live="polite" className="min-h-7">
              {gap === 0 && <StatusTag tone="good" label={t('totals.matches')} />}
              {gap ? (
                <StatusTag
                  tone="bad"
                  label={t(gap > 0 ? 'totals.short' : 'totals.over', { amount: formatWon(Math.abs(gap)) })}
                />
              ) : null}
            </View>
            <TallyFigures tally={tally} />
          </View>
        )}
      </View>
      {error ? (
        <Revealed>
          <Text role="alert" variant="caption" tone="bad" bold>
            {error}
          </Text>
        </Revealed>
      ) : null}
    </View>
  );
}
