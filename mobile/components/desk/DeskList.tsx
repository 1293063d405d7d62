import type { DeskGroup } from '@flower/domain/desk';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDesk } from '@/hooks/desk/useDesk';
import { useDeskRows } from '@/hooks/desk/useDeskRows';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import { useRowCursor } from '@/hooks/ui/useRowCursor';
import { namesakeDetails, otherParty, type DeskRow, type DeskView } from '@/utils/desk/deskView';
import { RecyclingList, type ListHandle } from '@/components/ui/RecyclingList';
import { DeskGroupRow } from './DeskGroupRow';
import { DeskInvoiceRow } from './DeskInvoiceRow';
import type { DeskSheet } from './DeskSheets';
import { GroupTools } from './GroupTools';

interface Props {
  view: DeskView;
  groups: DeskGroup[];
  selection: DeskSelection;
  header?: ReactElement;
  empty: ReactElement;
  onOpen: (sheet: DeskSheet) => void;
}

const PADDING = { paddingBottom: 24 };

export function DeskList({ view, groups, selection, header, empty, onOpen }: Props): ReactElement {
  const list = useRef<ListHandle<DeskRow>>(null);
  const { rows, toggle } = useDeskRows(view, groups);
  const wholesalers = useDesk({ yearMonth: view.yearMonth, by: 'wholesaler' }).data?.groups;
  const namesakes = useMemo(
    () => namesakeDetails(view.by === 'shop' ? (wholesalers ?? []) : []),
    [view.by, wholesalers],
  );

  function open(row: DeskRow): void {
    if (row.kind === 'invoice') onOpen({ kind: 'invoice', id: row.invoice.id });
    else toggle(row.group);
  }

  function tick(row: DeskRow): void {
    if (row.kind === 'invoice') selection.toggle(row.invoice);
    else selection.toggleGroups([row.group]);
  }

  const cursor = useRowCursor({
    rows: rows.filter(({ kind }) => kind !== 'tools'),
    open,
    tick,
    reveal: (row) => list.current?.scrollToItem({ item: row, viewPosition: 0.5 }),
  });

  function draw(row: DeskRow): ReactElement {
    switch (row.kind) {
      case 'group':
        return <DeskGroupRow group={row.group} open={row.open} {...{ view, selection }} onToggle={() => open(row)} />;
      case 'tools':
        return <GroupTools {...{ row, view, onOpen }} />;
      case 'invoice':
        return (
          <DeskInvoiceRow
            invoice={row.invoice}
            title={[otherParty(row.invoice, view.by), namesakes.get(row.invoice.wholesalerId)]
              .filter(Boolean)
              .join(' · ')}
            ticked={selection.has(row.invoice)}
            onTick={() => tick(row)}
            onOpen={() => open(row)}
          />
        );
    }
  }

  return (
    <RecyclingList
      ref={list}
      testID="desk-list"
      rows={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderRow={(item) => (
        <View>
          {draw(item)}
          {item.key === cursor && (
            <View
              className={`absolute inset-0 rounded-xl border-2 border-link ${item.kind === 'invoice' ? 'mb-1.5' : 'mb-0.5'}`}
              style={{ pointerEvents: 'none' }}
            />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
    />
  );
}
