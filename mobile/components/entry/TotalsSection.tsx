import { tallyDraft, type EntryDraft } from '@flower/domain/entryDraft';
import { mismatch } from '@flower/domain/entry';
import { readAmount } from '@flower/domain/typed';
import { useContext, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Revealed } from '@/components/ui/RevealingScroll';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { errorMessage } from '@/utils/api/errors';
import { formatWon } from '@/utils/format/format';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { FigureInput } from './FigureInput';

/** The paper's own sum, and how the lines stand against it. Enter here saves. */
export function TotalsSection({ onSave }: { onSave: () => void }): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, getValues } = useFormContext<EntryDraft>();
  const { linesTotal, stated, vatIncluded, ...amounts } = useWatch({ control, compute: tallyDraft });
  const fault = useFormState({ control, name: 'stated' }).errors.stated;
  const plainError = useFieldMessage(fault);
  const gap = stated === undefined ? undefined : stated - linesTotal;
  const gapError = gap && stated !== undefined ? errorMessage(mismatch(linesTotal, stated)) : undefined;
  const error = fault?.message === 'lines_mismatch' ? gapError : plainError;
  const label = t(vatIncluded ? 'totals.printedTotal' : 'totals.supplyAmount');

  return (
    <View className="gap-2 rounded-2xl bg-card p-3">
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Field label={label} className="min-w-48 flex-1">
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
          <View aria-live="polite" className="min-h-7 items-end">
            {gap === 0 && <StatusTag tone="good" label={t('totals.matches')} />}
            {gap ? (
              <StatusTag
                tone="bad"
                label={t(gap > 0 ? 'totals.short' : 'totals.over', { amount: formatWon(Math.abs(gap)) })}
              />
            ) : null}
          </View>
        </Field>
        <View className="min-w-48 flex-1 justify-center gap-0.5">
          <ValueRow label={t('totals.lines')} value={formatWon(linesTotal)} />
          {vatIncluded && <ValueRow label={t('totals.supplyAmount')} value={formatWon(amounts.supplyAmount)} />}
          <ValueRow label={t('totals.vatAmount')} value={formatWon(amounts.vatAmount)} />
          <ValueRow bold label={t('totals.totalAmount')} value={formatWon(amounts.totalAmount)} />
        </View>
      </View>
      {error ? (
        <Revealed>
          <Text role="alert" tone="bad" bold>
            {error}
          </Text>
        </Revealed>
      ) : null}
    </View>
  );
}
