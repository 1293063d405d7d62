import type { ReceiptDetail } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import type { EntryRun } from '@/store/entryRun';
import { AskSheet } from './AskSheet';
import { HistorySheet } from './HistorySheet';
import { JoinSheet } from './JoinSheet';
import { PartSheet } from './PartSheet';
import { RejectSheet } from './RejectSheet';

interface Props {
  receipt: ReceiptDetail;
  editor: EntryEditor;
  run: EntryRun;
}

/** Whichever sheet is open over the form. */
export function EntrySheets({ receipt, editor, run }: Props): ReactElement | null {
  const { sheet, version, suspect, unsaved, reopen } = editor;
  const onClose = (): void => editor.openSheet(undefined);
  const seen = { receipt: { ...receipt, version }, onClose };
  const discardAnd = (leave: () => void) => (): void => {
    editor.discard();
    leave();
  };
  switch (sheet) {
    case 'reject':
      return <RejectSheet {...seen} suspect={suspect} onRejected={discardAnd(run.advance)} />;
    case 'join':
      return <JoinSheet {...seen} unsaved={unsaved} onJoined={reopen} />;
    case 'part':
      return <PartSheet {...seen} onParted={(kept) => reopen(kept, true)} />;
    case 'ask':
      return <AskSheet receiptId={receipt.id} onSkip={run.single ? undefined : run.skip} onClose={onClose} />;
    case 'history':
      return <HistorySheet receiptId={receipt.id} onClose={onClose} />;
    case 'skip':
      return <DiscardSheet visible onClose={onClose} onDiscard={discardAnd(run.skip)} />;
    case 'restart':
      return <DiscardSheet visible onClose={onClose} onDiscard={() => reopen(receipt)} />;
    default:
      return null;
  }
}
