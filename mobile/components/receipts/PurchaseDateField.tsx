import { dateSchema } from '@flower/domain/dates';
import { describeProblem } from '@flower/domain/problems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToday } from '@/store/captures/today';

interface Props {
  value: string;
  /** Called with past dates only. */
  onChange: (date: string) => void;
  onValidity?: (valid: boolean) => void;
}

export function PurchaseDateField({ value, onChange, onValidity }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const today = useToday();
  // A browser lets any date be typed, or none.
  const [refused, setRefused] = useState<{ typed: string; problem: 'bad_date' | 'future_date' }>();

  function change(typed: string): void {
    const whole = dateSchema.safeParse(typed).success;
    const past = whole && typed <= today;
    setRefused(past ? undefined : { typed, problem: whole ? 'future_date' : 'bad_date' });
    onValidity?.(past);
    if (past) onChange(typed);
  }

  return (
    <DateField
      label={t('purchaseDate')}
      value={refused?.typed ?? value}
      max={today}
      error={refused && describeProblem(refused.problem, language)}
      onChange={change}
      onUnfinished={change}
    />
  );
}
