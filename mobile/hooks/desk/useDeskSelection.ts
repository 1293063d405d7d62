import type { DeskGroup } from '@flower/domain/desk';
import type { Invoice } from '@flower/domain/invoices';
import { sum } from '@flower/domain/money';
import { useMemo, useState } from 'react';
import { showToast } from '@/store/toast';
import { getAllPages } from '@/utils/api/allPages';
import { groupKey, groupKeyOf, invoiceParams, shownInvoiceCount, type DeskView } from '@/utils/desk/deskView';
import { errorMessage } from '@/utils/api/errors';
import { useApiMutation } from '@/hooks/api/useApiMutation';

export type Ticked = boolean | 'mixed';

export interface DeskSelection {
  /** As they were when ticked, so that an action acts on the totals that she saw. */
  invoices: Invoice[];
  loading: boolean;
  has: (invoice: Invoice) => boolean;
  covers: (groups: DeskGroup[]) => Ticked;
  toggle: (invoice: Invoice) => void;
  /** Ticks every invoice in view of these groups, open or not, or unticks them if all are ticked. */
  toggleGroups: (groups: DeskGroup[]) => void;
  clear: () => void;
}

type Chosen = ReadonlyMap<string, Invoice>;
const NOTHING: Chosen = new Map();

/** A selection belongs to one month and filter, and shows under no other. */
export function useDeskSelection(view: DeskView): DeskSelection {
  const scope = `${view.yearMonth} ${view.filter}`;
  const [state, setState] = useState({ scope, chosen: NOTHING });
  if (state.scope !== scope) setState({ scope, chosen: NOTHING });
  const { chosen } = state;

  function change(invoices: Invoice[], ticked: boolean): void {
    setState((before) => {
      if (before.scope !== scope) return before;
      const next = new Map(before.chosen);
      for (const invoice of invoices) {
        if (ticked) next.set(invoice.id, invoice);
        else next.delete(invoice.id);
      }
      return { scope, chosen: next };
    });
  }

  const invoices = useMemo(() => [...chosen.values()], [chosen]);
  const perGroup = useMemo(() => {
    const counts = new Map<string, number>();
    for (const key of invoices.map((invoice) => groupKeyOf(invoice, view.by)))
      counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts;
  }, [invoices, view.by]);

  function covers(groups: DeskGroup[]): Ticked {
    const ticked = (group: DeskGroup): number => perGroup.get(groupKey(group)) ?? 0;
    if (sum(groups.map(ticked)) === 0) return false;
    return groups.every((group) => ticked(group) >= shownInvoiceCount(group, view)) || 'mixed';
  }

  const listing = useApiMutation((group: DeskGroup | undefined) =>
    getAllPages('/invoices', { params: invoiceParams(view, group) }),
  );

  function toggleGroups(groups: DeskGroup[]): void {
    const keys = new Set(groups.map(groupKey));
    const inGroups = (invoice: Invoice): boolean => keys.has(groupKeyOf(invoice, view.by));
    if (covers(groups) === true) return change(invoices.filter(inGroups), false);
    listing.mutateAsync(groups.length === 1 ? groups[0] : undefined).then(
      (listed) => change(listed.filter(inGroups), true),
      (error) => showToast(errorMessage(error), 'bad'),
    );
  }

  return {
    invoices,
    loading: listing.isPending,
    has: ({ id }) => chosen.has(id),
    covers,
    toggle: (invoice) => change([invoice], !chosen.has(invoice.id)),
    toggleGroups,
    clear: () => setState({ scope, chosen: NOTHING }),
  };
}
