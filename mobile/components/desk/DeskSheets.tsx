import type { Desk, DeskGroup } from '@flower/domain/desk';
import type { RequestScope } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import type { DeskView } from '@/utils/desk/deskView';
import type { SelectionAction } from '@/utils/desk/selectionActions';
import { SelectionSheet } from './SelectionSheet';
import { CreateSheet } from './CreateSheet';
import { HometaxSheet } from './HometaxSheet';
import { InvoiceSheet } from './InvoiceSheet';
import { OrphanedSheet } from './OrphanedSheet';
import { RequestsSheet } from './RequestsSheet';
import { SendRequestsSheet } from './SendRequestsSheet';

export type DeskSheet =
  | { kind: 'invoice' | 'hometax'; id: string }
  | { kind: 'create'; group: DeskGroup }
  | { kind: 'send' | 'requests'; partner?: DeskGroup }
  | { kind: 'selection'; action?: SelectionAction }
  | { kind: 'orphaned' };

interface Props {
  sheet: DeskSheet;
  view: DeskView;
  desk: Desk | undefined;
  selection: DeskSelection;
  onClose: () => void;
}

export function DeskSheets({ sheet, view, desk, selection, onClose }: Props): ReactElement | undefined {
  const { yearMonth } = view;
  const scopeOf = (partner?: DeskGroup): RequestScope => ({ yearMonth, wholesalerId: partner?.id ?? undefined });
  switch (sheet.kind) {
    case 'invoice':
      return <InvoiceSheet id={sheet.id} onClose={onClose} />;
    case 'hometax':
      return <HometaxSheet yearMonth={yearMonth} wholesalerId={sheet.id} onClose={onClose} />;
    case 'create':
      return <CreateSheet group={sheet.group} view={view} onClose={onClose} />;
    case 'send':
      return (
        desk && (
          <SendRequestsSheet scope={scopeOf(sheet.partner)} counts={(sheet.partner ?? desk).counts} onClose={onClose} />
        )
      );
    case 'requests':
      return <RequestsSheet scope={scopeOf(sheet.partner)} onClose={onClose} />;
    case 'selection':
      if (!desk || selection.loading) return undefined;
      return <SelectionSheet action={sheet.action} counts={desk.counts} {...{ yearMonth, selection, onClose }} />;
    case 'orphaned':
      return <OrphanedSheet onClose={onClose} />;
  }
}
