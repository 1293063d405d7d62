import { pastDateSchema, seoulDate } from '@flower/domain/dates';
import { describeProblem } from '@flower/domain/problems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { useLanguage } from '@/hooks/ui/useLanguage';

interface Props {
  value: string;
  /** Called with past dates only. */
  onChange: (date: string) => void;
  onValidity?: (valid: boolean) => void;
}

export function PurchaseDateField({ value, onChange, onValidity }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  // A browser lets a date beyond `max` be typed.
  const [future, setFuture] = useState<string>();

  function change(date: string): void {
    const past = pastDateSchema.safeParse(date).success;
    setFuture(past ? undefined : date);
    onValidity?.(past);
    if (past) onChange(date);
  }

  return (
    <DateField
      label={t('purchaseDate')}
      value={future ?? value}
      max={seoulDate()}
      error={future && describeProblem('future_date', language)}
      onChange={change}
    />
  );
}
