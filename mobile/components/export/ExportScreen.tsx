import { exportPeriod, exportQuerySchema } from '@flower/domain/exports';
import { presetPeriod } from '@flower/domain/periods';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../reports/PeriodPicker';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ExportForm } from './ExportForm';
import { ExportGaps } from './ExportGaps';
import { MailingCard } from './MailingCard';

/** Opens on the period that she came from. */
export function ExportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const asked = exportQuerySchema.safeParse(useLocalSearchParams()).data;
  const [period, setPeriod] = useState(exportPeriod(asked ?? {}) ?? presetPeriod('lastQuarter'));
  return (
    <Screen title={t('export.title')}>
      <PeriodPicker period={period} onPeriod={setPeriod} />
      <ExportGaps period={period} />
      <Card icon="download-outline" title={t('export.download')} subtitle={t('export.subtitle')}>
        <ExportForm period={period} />
      </Card>
      <MailingCard period={period} />
    </Screen>
  );
}
