import { shiftDate } from '@flower/domain/dates';
import { isLive, type Receipt } from '@flower/domain/receipts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAllPages } from '@/utils/api/allPages';

const DAYS_AROUND = 7;

/** The shop's other counted or waiting papers of the same scan batch or the same days, those sent closest to it first. */
export function useNeighbours(receipt: Receipt): UseQueryResult<Receipt[]> {
  const { id, shopId, scanRequestId, purchaseDate, otherHalf, createdAt } = receipt;
  const days = { from: shiftDate(purchaseDate, -DAYS_AROUND), to: shiftDate(purchaseDate, DAYS_AROUND) };
  const params = { shopId, ...(scanRequestId ? { scanRequestId } : days) };
  const distance = (other: Receipt): number => Math.abs(Date.parse(other.createdAt) - Date.parse(createdAt));
  return useQuery({
    queryKey: ['receipts', 'neighbours', params],
    queryFn: () => getAllPages('/receipts', { params }),
    select: (receipts) =>
      receipts
        .filter((other) => isLive(other) && other.id !== id && other.id !== otherHalf?.id)
        .sort((a, b) => distance(a) - distance(b)),
  });
}
