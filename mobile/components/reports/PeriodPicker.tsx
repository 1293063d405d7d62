import { seoulDate, type Period } from '@flower/domain/dates';
import { FIRST_DATE, stepPeriod } from '@flower/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Sheet } from '../ui/Sheet';
import { PeriodChoices } from './PeriodChoices';
import { Stepper } from './Stepper';

export interface PeriodProps {
  period: Period;
  onPeriod: (period: Period) => void;
}

/** The arrows move by the period's own length; its name opens every other choice. */
export function PeriodPicker({ period, onPeriod }: PeriodProps): ReactElement {
  const { t } = useTranslation('reports');
  const [open, setOpen] = useState(false);

  function choose(next: Period): void {
    setOpen(false);
    onPeriod(next);
  }

  return (
    <>
      <Stepper
        text={formatPeriod(period)}
        back={{ label: t('period.previous'), enabled: stepPeriod(period, -1).from >= FIRST_DATE }}
        forward={{ label: t('period.next'), enabled: period.to < seoulDate() }}
        onStep={(direction) => onPeriod(stepPeriod(period, direction))}
        chooser={{ label: t('period.label'), open: () => setOpen(true) }}
      />
      <Sheet visible={open} title={t('period.label')} onClose={() => setOpen(false)}>
        <PeriodChoices period={period} onChoose={choose} />
      </Sheet>
    </>
  );
}
