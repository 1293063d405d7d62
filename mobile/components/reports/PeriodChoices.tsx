import { monthOf, monthPeriod, seoulDate, type Period } from '@flower/domain/dates';
import { FIRST_DATE, PERIOD_PRESETS, presetPeriod, wholeMonths, type PeriodPreset } from '@flower/domain/periods';
import { describeProblem } from '@flower/domain/problems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { DateField } from '../ui/DateField';
import { MonthGrid } from './MonthGrid';

/** The usual periods, then any month, or any two dates. */
export function PeriodChoices({
  period,
  onChoose,
}: {
  period: Period;
  onChoose: (period: Period) => void;
}): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const [range, setRange] = useState<Period>();
  const today = seoulDate();
  const current = PERIOD_PRESETS.find((name) => {
    const { from, to } = presetPeriod(name);
    return from === period.from && to === period.to;
  });
  const reversed = range && range.from > range.to;
  const limits = { min: FIRST_DATE, max: today };

  return (
    <>
      <Chips<PeriodPreset | 'range' | undefined>
        label={t('period.label')}
        options={[...PERIOD_PRESETS, 'range' as const].map((value) => ({ value, label: t(`period.${value}`) }))}
        value={range ? 'range' : current}
        onChange={(choice) =>
          choice && choice !== 'range'
            ? onChoose(presetPeriod(choice))
            : setRange({ from: period.from, to: period.to < today ? period.to : today })
        }
      />
      {range ? (
        <>
          <DateField
            label={t('period.from')}
            value={range.from}
            onChange={(from) => setRange({ ...range, from })}
            {...limits}
          />
          <DateField
            label={t('period.to')}
            value={range.to}
            onChange={(to) => setRange({ ...range, to })}
            error={reversed ? describeProblem('period_reversed', language) : undefined}
            {...limits}
          />
          <Button label={t('period.apply')} disabled={reversed} onPress={() => onChoose(range)} />
        </>
      ) : (
        <MonthGrid
          near={monthOf(period.from)}
          chosen={wholeMonths(period) === 1 ? monthOf(period.from) : undefined}
          onChoose={(month) => onChoose(monthPeriod(month))}
        />
      )}
    </>
  );
}
