import type { Period } from '@flower/domain/dates';
import type { TaxType } from '@flower/domain/money';
import type { TaxReport } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { FigureRow } from './FigureRow';
import { showReceipts } from './showReceipts';

/** The three amounts that make up a total. */
export function TaxRows({ report, period }: { report: TaxReport; period: Period }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (report.receiptCount === 0) return null;
  const { exempt, taxable } = report.taxTypes;
  const row = (label: string, amount: number, taxType: TaxType): ReactElement => (
    <FigureRow
      label={label}
      value={formatWon(amount)}
      onPress={() => showReceipts(`${formatPeriod(period)} · ${t(`tax.${taxType}`)}`, { ...period, taxType })}
    />
  );
  return (
    <>
      {row(t('tax.exempt'), exempt.totalAmount, 'exempt')}
      {row(t('tax.taxableSupply'), taxable.supplyAmount, 'taxable')}
      {row(t('tax.vat'), taxable.vatAmount, 'taxable')}
    </>
  );
}
