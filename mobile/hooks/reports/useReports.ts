import type { Period } from '@flower/domain/dates';
import type {
  ChangeQuery,
  ItemList,
  MainItems,
  MonthChange,
  PriceBook,
  PriceQuery,
  PriceReport,
} from '@flower/domain/prices';
import type { HomeReport, MonthlyQuery, MonthlyReport, TaxReport, WholesalerReport } from '@flower/domain/reports';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/store/live/queryClient';
import { apiQuery, useApiQuery } from '@/hooks/api/useApiQuery';

export function useHomeReport(): UseQueryResult<HomeReport> {
  return useApiQuery('reports', '/reports/home');
}

export function prefetchHomeReport(): Promise<void> {
  return queryClient.prefetchQuery(apiQuery('reports', '/reports/home'));
}

/** So that each of the last twelve months has the same month a year earlier. */
const TWO_YEARS = { months: 24 };

export function useTwoYears(scope: Omit<MonthlyQuery, 'months'>): UseQueryResult<MonthlyReport> {
  return useApiQuery('reports', '/reports/monthly', { params: { ...scope, ...TWO_YEARS } });
}

export function prefetchTwoYears(): Promise<void> {
  return queryClient.prefetchQuery(apiQuery('reports', '/reports/monthly', TWO_YEARS));
}

export function useWholesalerReport(period: Period): UseQueryResult<WholesalerReport> {
  return useApiQuery('reports', '/reports/wholesalers', { params: period });
}

export function useMainItems(wholesalerId: string, period: Period): UseQueryResult<MainItems> {
  return useApiQuery('reports', `/reports/wholesalers/${encodeURIComponent(wholesalerId)}/items`, { params: period });
}

export function useTaxReport(period: Period): UseQueryResult<TaxReport> {
  return useApiQuery('reports', '/reports/tax', { params: period });
}

export function usePricedItems(): UseQueryResult<ItemList> {
  return useApiQuery('reports', '/reports/items');
}

export function usePriceReport(params: PriceQuery): UseQueryResult<PriceReport> {
  return useApiQuery('reports', '/reports/prices', { params });
}

export function usePriceBook(): UseQueryResult<PriceBook> {
  return useApiQuery('prices', '/reports/price-book');
}

export function useMonthChange(params: ChangeQuery): UseQueryResult<MonthChange> {
  return useApiQuery('reports', '/reports/change', { params });
}
