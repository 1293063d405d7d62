import { monthSchema, shiftMonth, thisMonth } from '@flower/domain/dates';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { DeskView } from '@/utils/desk/deskView';

/** The desk opens on last month, which is the one being closed. The month is kept in the address, for a reload. */
export function useDeskView(): [DeskView, (change: Partial<DeskView>) => void] {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const [rest, setRest] = useState<Omit<DeskView, 'yearMonth'>>({ by: 'wholesaler', filter: undefined, search: '' });

  function change({ yearMonth, ...others }: Partial<DeskView>): void {
    if (yearMonth) router.setParams({ month: yearMonth });
    setRest((before) => ({ ...before, ...others }));
  }

  return [{ ...rest, yearMonth: monthSchema.safeParse(month).data ?? shiftMonth(thisMonth(), -1) }, change];
}
