import type { Desk, DeskGroup } from '@flower/domain/desk';
import type { ReactElement } from 'react';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import type { DeskView } from '@/utils/desk/deskView';
import type { SelectionAction } from '@/utils/desk/selectionActions';
import { SelectionSheet } from './SelectionSheet';
import { CreateSheet } from './CreateSheet';
import { HometaxSheet } from './HometaxSheet';
import { InvoiceSheet } from './InvoiceSheet';
import { OrphanedSheet } from './OrphanedSheet';

export type DeskSheet =
  | { kind: 'invoice' | 'hometax'; id: string }
  | { kind: 'create'; group: DeskGroup }
  | { kind: 'selection'; action: SelectionAction }
  | { kind: 'orphaned' };

interface Props {
  sheet: DeskSheet;
  view: DeskView;
  desk: Desk | undefined;
  selection: DeskSelection;
  onClose: () => void;
}

export function DeskSheets({ sheet, view, desk, selection, onClose }: Props): ReactElement | undefined {
  switch (sheet.kind) {
    case 'invoice':
      return <InvoiceSheet id={sheet.id} onClose={onClose} />;
    case 'hometax':
      return <HometaxSheet yearMonth={view.yearMonth} wholesalerId={sheet.id} onClose={onClose} />;
    case 'create':
      return <CreateSheet group={sheet.group} view={view} onClose={onClose} />;
    case 'selection':
      return (
        desk && <SelectionSheet action={sheet.action} selection={selection} counts={desk.counts} onClose={onClose} />
      );
    case 'orphaned':
      return <OrphanedSheet onClose={onClose} />;
  }
}
