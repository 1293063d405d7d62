import type { EntryDraft } from '@flower/domain/entryDraft';
import type { Receipt } from '@flower/domain/receipts';
import { readDate } from '@flower/domain/typed';
import { sameDayInBatch } from '@flower/domain/undated';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EDIT } from '@/hooks/entry/draftForm';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { formatDate } from '@/utils/format/format';
import { QuestionBar } from './QuestionBar';

/** Says which year a mailed-in receipt's date was given, where its batch covers that day twice. */
export function YearHint({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation('entry');
  const { control, setValue } = useFormContext<EntryDraft>();
  const date = readDate(...useWatch({ control, name: ['purchaseDate', 'dateNear'] }));
  const other = date && sameDayInBatch(date, receipt);
  if (!other) return null;
  return (
    <QuestionBar
      message={t('year.hint', { date: formatDate(date), other: formatDate(other) })}
      answers={[
        {
          label: t('year.take', { year: other.slice(0, 4) }),
          keys: SHORTCUTS.year,
          give: () => setValue('purchaseDate', other, EDIT),
        },
      ]}
    />
  );
}
