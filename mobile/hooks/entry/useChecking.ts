import { disputedField, firstStop, misreadLine } from '@flower/domain/checking';
import { BLANK_LINE, lineFigures, type EntryDraft } from '@flower/domain/entryDraft';
import { groupDigits } from '@flower/domain/money';
import type { RunnerUp } from '@flower/domain/reading/misreading';
import type { Receipt } from '@flower/domain/receipts';
import { isTaxOpen, type HeadField } from '@flower/domain/suggestions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import type { FieldFocus } from '@/utils/entry/fieldFocus';
import type { Answer, Question } from '@/utils/entry/question';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { formatDate, formatWon } from '@/utils/format/format';
import { confirm, EDIT, type DraftForm } from './draftForm';

/** What a reading puts to her: where the paper contradicts the owner, and the runner-up that would make it add up. */
export function useChecking(form: DraftForm, focus: FieldFocus, receipt: Receipt): Question | undefined {
  const { t } = useTranslation('entry');
  const { control, getValues, setValue } = form;
  const { data: directory } = useWholesalerDirectory();
  const { disputed, runnerUp } = useWatch({
    control,
    compute: (draft: EntryDraft) => ({ disputed: disputedField(draft), runnerUp: misreadLine(draft).runnerUp }),
  });
  const mismatched = form.formState.errors.stated?.message === 'lines_mismatch';

  const answer = (label: string, keys: string, decide: () => void): Answer => ({
    label,
    keys,
    give() {
      decide();
      focus.moveTo(firstStop(getValues()));
    },
  });

  function dispute(field: HeadField): Question {
    const reading = getValues('reading')!;
    const value = reading[field]!;
    const [read, given] =
      field === 'purchaseDate'
        ? [value, getValues(field)].map(formatDate)
        : [reading.wholesalerName, receipt.wholesalerName];
    function take(): void {
      const wholesaler = directory?.find(({ id }) => id === value);
      if (wholesaler && isTaxOpen(getValues())) setValue('taxType', wholesaler.defaultTaxType);
      setValue(field, value, EDIT);
    }
    const answers = [
      answer(t('reading.keepGiven'), SHORTCUTS.keep, () => confirm(form, field)),
      answer(t('reading.takeRead'), SHORTCUTS.take, take),
    ];
    return {
      message: t(`reading.dispute.${field}`, { read: read ?? '', given: given ?? '' }),
      answers,
      blocking: true,
    };
  }

  function offer({ index, amount }: RunnerUp): Question {
    const line = `lines.${index}` as const;
    const words = { number: index + 1, read: formatWon(lineFigures(getValues(line) ?? BLANK_LINE).amount ?? 0) };
    if (amount === null) {
      const drop = answer(t('keys.removeLine'), SHORTCUTS.take, () => setValue(line, BLANK_LINE, EDIT));
      return { message: t('reading.without', words), answers: [drop] };
    }
    const other = formatWon(amount);
    const take = (): void => setValue(`${line}.amount`, groupDigits(amount), EDIT);
    return {
      message: t('reading.runnerUp', { ...words, other }),
      answers: [answer(t('reading.takeOther', { other }), SHORTCUTS.take, take)],
    };
  }

  if (disputed) return dispute(disputed);
  return mismatched && runnerUp ? offer(runnerUp) : undefined;
}
