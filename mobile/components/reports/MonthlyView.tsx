import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { FIRST_DATE, monthsPeriod, twelveMonthsEnd } from '@flower/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTwoYears } from '@/hooks/reports/useReports';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { MonthBars } from '../charts/MonthBars';
import { Card } from '../ui/Card';
import { MonthStepper } from '../ui/MonthStepper';
import { QueryState } from '../ui/QueryState';
import { MonthDetail } from './MonthDetail';
import { MonthTable } from './MonthTable';
import { Stepper } from './Stepper';

/** The twelve months around the chosen one, and that month in detail. */
export function MonthlyView({ month, onMonth }: { month: string; onMonth: (month: string) => void }): ReactElement {
  const { t } = useTranslation('reports');
  const last = twelveMonthsEnd(month);
  const latest = last === thisMonth();
  // The latest twelve are asked for without a date, so the device's copy still shows when a new month starts offline.
  const report = useTwoYears({ to: latest ? undefined : last });
  return (
    <>
      <Stepper
        text={formatPeriod(monthsPeriod(shiftMonth(report.data?.months.at(-1)?.yearMonth ?? last, -11), 12))}
        back={{ label: t('period.previousYear'), enabled: shiftMonth(last, -24) > FIRST_DATE }}
        forward={{ label: t('period.nextYear'), enabled: !latest }}
        onStep={(direction) => onMonth(shiftMonth(month, 12 * direction))}
      />
      <QueryState query={report}>
        {({ months }) => {
          const index = months.findIndex(({ yearMonth }) => yearMonth === month);
          const [earlier, chosen] = [months.at(index < 0 ? 11 : index - 12)!, months.at(index)!];
          return (
            <>
              <Card>
                <MonthBars months={months} selected={chosen.yearMonth} onPress={onMonth} />
              </Card>
              <MonthStepper value={chosen.yearMonth} onChange={onMonth} />
              <MonthDetail month={chosen} yearEarlier={earlier} />
              <MonthTable months={months} />
            </>
          );
        }}
      </QueryState>
    </>
  );
}
