import { presetPeriod } from '@flower/domain/periods';
import { periodSchema } from '@flower/domain/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainItems, useWholesalerReport } from '@/hooks/reports/useReports';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { wholesalerLabel } from '../wholesalers/wholesalerLabel';
import { WholesalerFigures } from './WholesalerFigures';

/** One wholesaler over a period: its total, its trend and what she bought there. */
export function WholesalerScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  const period = periodSchema.safeParse(params).data ?? presetPeriod('thisMonth');
  const query = useWholesalerReport(period);
  // Its reply names the wholesaler that has taken this one's place, should it be merged.
  const items = useMainItems(id, period);
  const currentId = items.data?.wholesalerId ?? id;
  const wholesaler = query.data?.wholesalers.find(({ wholesalerId }) => wholesalerId === currentId);
  return (
    <Screen title={wholesaler ? wholesalerLabel(wholesaler) : t('wholesalers.tab')}>
      <QueryState query={query}>
        {({ previous }) =>
          wholesaler ? (
            <WholesalerFigures wholesaler={wholesaler} period={period} previous={previous} />
          ) : items.isFetching || query.isFetching ? (
            <Spinner />
          ) : (
            <EmptyState icon="storefront-outline" message={t('wholesalers.nothingHere')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
