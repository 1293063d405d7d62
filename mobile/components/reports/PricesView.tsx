import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePricedItems } from '@/hooks/reports/useReports';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ItemPicker } from './ItemPicker';
import { ItemPrices } from './ItemPrices';
import { PeriodPicker, type PeriodProps } from './PeriodPicker';

interface Props extends PeriodProps {
  /** Until she picks one, it is the item that she buys most often. */
  itemKey: string | undefined;
  onItem: (itemKey: string) => void;
}

export function PricesView({ period, onPeriod, itemKey, onItem }: Props): ReactElement {
  const { t } = useTranslation('prices');
  const query = usePricedItems();
  return (
    <QueryState query={query} offlineTag={query.data?.items.length === 0}>
      {({ items }) => {
        const chosen = items.find((item) => item.itemKey === itemKey) ?? items[0];
        if (!chosen) return <EmptyState icon="pricetags-outline" message={t('noItems')} />;
        return (
          <>
            <PeriodPicker period={period} onPeriod={onPeriod} />
            <ItemPicker items={items} itemName={chosen.itemName} onItem={onItem} />
            <ItemPrices
              key={chosen.itemKey}
              itemName={chosen.itemName}
              hasVarieties={items.some((item) => item !== chosen && item.familyKey === chosen.familyKey)}
              period={period}
            />
          </>
        );
      }}
    </QueryState>
  );
}
