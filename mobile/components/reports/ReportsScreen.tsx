import { monthPeriod, thisMonth } from '@flower/domain/dates';
import { presetPeriod } from '@flower/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportLink } from '../export/ExportLink';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { CoverageView } from './CoverageView';
import { MonthlyView } from './MonthlyView';
import { PricesView } from './PricesView';
import { WholesalersView } from './WholesalersView';

const VIEWS = ['monthly', 'wholesalers', 'prices', 'coverage'] as const;

/** Holds each view's choices, so that switching away and back keeps them. */
export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [view, setView] = useState<(typeof VIEWS)[number]>('monthly');
  const [month, setMonth] = useState(thisMonth);
  const [wholesalerPeriod, setWholesalerPeriod] = useState(() => presetPeriod('thisMonth'));
  const [pricePeriod, setPricePeriod] = useState(() => presetPeriod('twelveMonths'));
  const [coveragePeriod, setCoveragePeriod] = useState(() => presetPeriod('twelveMonths'));
  const [itemKey, setItemKey] = useState<string>();
  const periods = {
    monthly: monthPeriod(month),
    wholesalers: wholesalerPeriod,
    prices: pricePeriod,
    coverage: coveragePeriod,
  };
  return (
    <Screen tab title={t('common:tabs.reports')}>
      <Segmented
        label={t('views')}
        options={VIEWS.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'monthly' && <MonthlyView month={month} onMonth={setMonth} />}
      {view === 'wholesalers' && <WholesalersView period={wholesalerPeriod} onPeriod={setWholesalerPeriod} />}
      {view === 'prices' && (
        <PricesView period={pricePeriod} onPeriod={setPricePeriod} itemKey={itemKey} onItem={setItemKey} />
      )}
      {view === 'coverage' && <CoverageView period={coveragePeriod} onPeriod={setCoveragePeriod} />}
      <ExportLink period={periods[view]} />
    </Screen>
  );
}
