import { ENOUGH_PURCHASES, NEAR_DAYS } from '@flower/domain/cheapest';
import type { Period } from '@flower/domain/dates';
import { NO_UNIT } from '@flower/domain/prices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePriceReport } from '@/hooks/reports/useReports';
import { formatWon } from '@/utils/format/format';
import { formatPerUnit, formatUnit } from '@/utils/reports/items';
import { Checkbox } from '../ui/Checkbox';
import { Chips } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { FigureRow } from './FigureRow';
import { PriceRanking } from './PriceRanking';
import { RowsCard } from './RowsCard';
import { showPricedReceipts } from './showReceipts';

interface Props {
  itemName: string;
  /** Whether she has bought other varieties or grades of the same flower. */
  hasVarieties: boolean;
  period: Period;
}

export function ItemPrices({ itemName, hasVarieties, period }: Props): ReactElement {
  const { t } = useTranslation(['prices', 'reports']);
  const [chosenUnit, setUnit] = useState<string>();
  const [together, setTogether] = useState(false);
  const filter = { ...period, varieties: String(together) };
  return (
    <QueryState query={usePriceReport({ ...period, item: itemName, unit: chosenUnit, varieties: together })}>
      {(report) => {
        const { unit, unusualCount, varieties } = report;
        const units = [...new Set([...report.units.map((each) => each.unit), unit])];
        const unpricedCount = report.leftOutCount - unusualCount;
        return (
          <>
            {(units.length > 1 || hasVarieties) && (
              <View className="-my-1 flex-row flex-wrap items-center justify-between gap-2">
                {units.length > 1 && (
                  <View className="max-w-full">
                    <Chips
                      label={t('unit')}
                      options={units.map((each) => ({ value: each ?? NO_UNIT, label: formatUnit(each) }))}
                      value={unit ?? NO_UNIT}
                      onChange={setUnit}
                    />
                  </View>
                )}
                {hasVarieties && <Checkbox label={t('together')} value={together} onChange={setTogether} />}
              </View>
            )}
            {report.purchaseCount > 0 ? (
              <PriceRanking itemName={itemName} report={report} filter={filter} />
            ) : (
              <EmptyState icon="pricetags-outline" message={t('empty')} />
            )}
            {varieties.length > 1 && (
              <RowsCard
                icon="flower-outline"
                title={t('varieties')}
                subtitle={t('ranking', { per: formatPerUnit(unit) })}
              >
                {varieties.map((variety) => (
                  <FigureRow
                    key={variety.itemKey}
                    testID="variety-row"
                    label={variety.itemName}
                    value={formatWon(variety.unitPrice)}
                    hint={t('reports:purchases', { count: variety.purchaseCount })}
                    onPress={() => showPricedReceipts(variety.itemName, { ...variety, unit }, period)}
                  />
                ))}
              </RowsCard>
            )}
            {unusualCount > 0 && (
              <Text variant="caption" bold>
                {t('unusual', { count: unusualCount })}
              </Text>
            )}
            {unpricedCount > 0 && <Text variant="caption">{t('leftOut', { count: unpricedCount })}</Text>}
            <Text variant="caption">{t('method', { days: NEAR_DAYS, purchases: ENOUGH_PURCHASES })}</Text>
          </>
        );
      }}
    </QueryState>
  );
}
