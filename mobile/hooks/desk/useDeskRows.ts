import type { DeskGroup } from '@flower/domain/desk';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { getAllPages } from '@/utils/api/allPages';
import {
  groupKey,
  invoiceParams,
  shownInvoiceCount,
  sortInvoices,
  type DeskRow,
  type DeskView,
} from '@/utils/desk/deskView';

/** Up to this many groups start open. */
const FEW_GROUPS = 3;

/** The grouped list as flat rows. Only an open group's invoices are fetched. */
export function useDeskRows(
  view: DeskView,
  groups: DeskGroup[],
): { rows: DeskRow[]; toggle: (group: DeskGroup) => void } {
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const isOpen = (group: DeskGroup): boolean => chosen[groupKey(group)] ?? groups.length <= FEW_GROUPS;

  const enabled = useIsFocused();
  const fetched = groups.filter((group) => isOpen(group) && shownInvoiceCount(group, view) > 0);
  const queries = useQueries({
    queries: fetched.map((group) => {
      const params = invoiceParams(view, group);
      return {
        enabled,
        queryKey: ['invoices', '/invoices', params, 'all'],
        queryFn: async () => sortInvoices(await getAllPages('/invoices', { params }), view.by),
      };
    }),
  });

  const rows = groups.flatMap((group): DeskRow[] => {
    const key = groupKey(group);
    if (!isOpen(group)) return [{ kind: 'group', key, group, open: false }];
    const { data = [], isLoading = false, error = null } = queries[fetched.indexOf(group)] ?? {};
    return [
      { kind: 'group', key, group, open: true },
      { kind: 'tools', key: `${key}/tools`, group, loading: isLoading, error },
      ...data.map((invoice) => ({ kind: 'invoice' as const, key: invoice.id, invoice })),
    ];
  });

  return { rows, toggle: (group) => setChosen({ ...chosen, [groupKey(group)]: !isOpen(group) }) };
}
