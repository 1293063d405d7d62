import type { MonthTotal } from '@flower/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth, formatWon } from '@/utils/format/format';
import { GroupHeader } from '../ui/GroupHeader';
import { Change } from './Change';
import { FigureRow } from './FigureRow';
import { showReceipts } from './showReceipts';

/** The chart's figures to the won, newest first. */
export function MonthTable({ months }: { months: MonthTotal[] }): ReactElement {
  const { t } = useTranslation('reports');
  const [open, setOpen] = useState(false);
  const latest = months.slice(12);

  function row({ yearMonth, totalAmount }: MonthTotal, index: number): ReactElement {
    const earlier = months[index]!.totalAmount;
    return (
      <FigureRow
        key={yearMonth}
        label={formatMonth(yearMonth)}
        value={formatWon(totalAmount)}
        hint={`${t('monthly.yearEarlier')} ${formatWon(earlier)}`}
        aside={<Change now={totalAmount} before={earlier} />}
        onPress={() => showReceipts(formatMonth(yearMonth), { month: yearMonth })}
      />
    );
  }

  return (
    <View>
      <GroupHeader title={t('monthly.table')} count={latest.length} open={open} onToggle={() => setOpen(!open)} />
      {open && latest.map(row).reverse()}
    </View>
  );
}
