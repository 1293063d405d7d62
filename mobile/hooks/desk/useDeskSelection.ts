import type { DeskGroup } from '@flower/domain/desk';
import type { Invoice } from '@flower/domain/invoices';
import { sum } from '@flower/domain/money';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { showToast } from '@/store/toast';
import { getAllPages } from '@/utils/api/allPages';
import { groupKey, groupKeyOf, invoiceParams, shownInvoiceCount, type DeskView } from '@/utils/desk/deskView';
import { errorMessage } from '@/utils/api/errors';
import { isSameData } from '@/utils/api/isSameData';

export type Ticked = boolean | 'mixed';

export interface DeskSelection {
  /** Read again whenever their group's figures change. One that leaves the view leaves the selection. */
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
export function useDeskSelection(view: DeskView, allGroups: DeskGroup[] | undefined): DeskSelection {
  const scope = `${view.yearMonth} ${view.filter}`;
  const [state, setState] = useState({ scope, chosen: NOTHING });
  if (state.scope !== scope) setState({ scope, chosen: NOTHING });
  const { chosen } = state;

  function edit(apply: (next: Map<string, Invoice>) => void): void {
    setState((before) => {
      if (before.scope !== scope) return before;
      const next = new Map(before.chosen);
      apply(next);
      return { scope, chosen: next };
    });
  }

  function change(invoices: Invoice[], ticked: boolean): void {
    edit((next) => {
      for (const invoice of invoices) {
        if (ticked) next.set(invoice.id, invoice);
        else next.delete(invoice.id);
      }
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

  const list = (group?: DeskGroup): Promise<Invoice[]> =>
    getAllPages('/invoices', { params: invoiceParams(view, group) });

  async function reread(group: DeskGroup): Promise<void> {
    const ticked = invoices.filter((invoice) => groupKeyOf(invoice, view.by) === groupKey(group));
    const listed = new Map((await list(group)).map((invoice) => [invoice.id, invoice]));
    edit((next) => {
      for (const { id } of ticked) {
        const now = listed.get(id);
        if (now && next.has(id)) next.set(id, now);
        else next.delete(id);
      }
    });
  }

  const known = useRef(allGroups);
  const follow = useEffectEvent(async (groups: DeskGroup[]) => {
    const now = new Map(groups.map((group) => [groupKey(group), group]));
    const withTicks = known.current?.filter((group) => perGroup.has(groupKey(group))) ?? [];
    known.current = groups;
    for (const group of withTicks) if (!isSameData(group, now.get(groupKey(group)))) await reread(group);
  });
  useEffect(() => {
    // If this fails, the server still refuses to issue a total or a revision that is out of date.
    if (allGroups) follow(allGroups).catch(() => undefined);
  }, [allGroups]);

  const [listings, setListings] = useState(0);

  function toggleGroups(groups: DeskGroup[]): void {
    const keys = new Set(groups.map(groupKey));
    const inGroups = (invoice: Invoice): boolean => keys.has(groupKeyOf(invoice, view.by));
    if (covers(groups) === true) return change(invoices.filter(inGroups), false);
    setListings((count) => count + 1);
    list(groups.length === 1 ? groups[0] : undefined)
      .then((listed) => change(listed.filter(inGroups), true))
      .finally(() => setListings((count) => count - 1))
      .catch((error) => showToast(errorMessage(error), 'bad'));
  }

  return {
    invoices,
    loading: listings > 0,
    has: ({ id }) => chosen.has(id),
    covers,
    toggle: (invoice) => change([invoice], !chosen.has(invoice.id)),
    toggleGroups,
    clear: () => setState({ scope, chosen: NOTHING }),
  };
}
