import { thisMonth } from '@flower/domain/dates';
import type { ExportQuery } from '@flower/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExport } from '@/hooks/export/useExport';
import { errorMessage } from '@/utils/api/errors';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';

/** Tax records are kept for five years. "All years" reaches any that are older. */
const PAST_YEARS = 5;
/** Until the income tax return in May, it is last year that an accountant asks for. */
const LAST_FILING_MONTH = 5;

/** Chooses and saves the accountant's file. With `everything`, it is of all years, with photos and PDFs at first. */
export function ExportForm({ everything = false }: { everything?: boolean }): ReactElement {
  const { t } = useTranslation('reports');
  const [thisYear, month] = thisMonth().split('-').map(Number) as [number, number];
  const filingYear = month <= LAST_FILING_MONTH ? thisYear - 1 : thisYear;
  const [year, setYear] = useState(everything ? undefined : filingYear);
  const [half, setHalf] = useState<ExportQuery['half']>();
  const [withFiles, setWithFiles] = useState(everything);
  const save = useExport();
  const years = Array.from({ length: PAST_YEARS + 1 }, (_, back) => thisYear - back);
  return (
    <View className="gap-3">
      {!everything && (
        <Chips
          label={t('export.year')}
          options={[
            ...years.map((value) => ({ value, label: t('period.year', { year: value }) })),
            { value: undefined, label: t('export.allYears') },
          ]}
          value={year}
          onChange={setYear}
        />
      )}
      {year !== undefined && (
        <Segmented<ExportQuery['half']>
          label={t('export.part')}
          options={[
            { value: undefined, label: t('export.wholeYear') },
            { value: '1', label: t('export.firstHalf') },
            { value: '2', label: t('export.secondHalf') },
          ]}
          value={half}
          onChange={setHalf}
        />
      )}
      <Checkbox
        label={t('export.withFiles')}
        hint={t('export.withFilesHint')}
        value={withFiles}
        onChange={setWithFiles}
      />
      <Notice tone="bad" message={save.error && errorMessage(save.error)} />
      <Button
        icon="download-outline"
        label={t(withFiles ? 'export.saveZip' : 'export.saveSheet')}
        busy={save.isPending}
        onPress={() => save.mutate({ year, half: year ? half : undefined, format: withFiles ? 'zip' : 'xlsx' })}
      />
    </View>
  );
}
