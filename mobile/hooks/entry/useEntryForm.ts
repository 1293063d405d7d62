import type { Lookalike } from '@flower/domain/duplicates';
import { withUnits } from '@flower/domain/lineUnits';
import type { EntryTask } from '@flower/domain/queue';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSubmit, type Submission } from '@/hooks/ui/useSubmit';
import type { EntryRun } from '@/store/entryRun';
import { keepDraft } from '@/store/unsavedEntries';
import { isSameData } from '@/utils/api/isSameData';
import { FieldFocus } from '@/utils/entry/fieldFocus';
import type { Question } from '@/utils/entry/question';
import { useChecking } from './useChecking';
import { useConflict } from './useConflict';
import { useDraft, type OpenDraft } from './useDraft';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useOddLine } from './useOddLine';
import { useFillIn, type FillIn } from './useReading';
import { useSave } from './useSave';
import { awaitUsuals, knownUsuals } from './useUsualItem';

export type EntrySheet = 'reject' | 'history' | 'ask' | 'join' | 'part' | 'addWholesaler' | 'skip' | 'restart';

export interface EntryEditor extends OpenDraft {
  focus: FieldFocus;
  fillIn: FillIn | undefined;
  submission: Submission;
  /** The most pressing thing that she has to decide. */
  question: Question | undefined;
  /** The probable duplicate to show. */
  suspect: Lookalike | undefined;
  sheet: EntrySheet | undefined;
  openSheet: (sheet: EntrySheet | undefined) => void;
  /** Opens this receipt afresh, or the one that it became, with or without her typing. */
  reopen: (receipt: ReceiptDetail, keepTyping?: boolean) => void;
}

export function useEntryForm(task: EntryTask, run: EntryRun): EntryEditor {
  const { receipt, shopName } = task;
  const [focus] = useState(() => new FieldFocus());
  const [sheet, openSheet] = useState<EntrySheet>();
  const fillIn = useFillIn(receipt);
  const open = useDraft(task, fillIn, run.touch);
  const { form, version, unsaved } = open;
  const { save, sent, finish } = useSave(task, run, open);
  const atWork = unsaved || sheet !== undefined;

  function reopen(now: ReceiptDetail, keepTyping = false): void {
    open.discard();
    if (keepTyping && unsaved)
      keepDraft({ receiptId: now.id, shopName, version: now.version, draft: form.getValues() });
    run.show(now);
    run.renew();
  }

  // A reading that comes late opens only in a form that she has not touched.
  const isRead = fillIn !== undefined;
  const onRead = useEffectEvent(() => atWork || form.getValues('reading') || run.show(receipt));
  useEffect(() => {
    if (isRead) onRead();
  }, [isRead]);

  const conflict = useConflict(form, { receipt, version, atWork, sent, reopen, onArrived: finish });
  const checking = useChecking(form, focus, receipt);
  const oddLine = useOddLine(form, focus, receipt.shopId, submit);
  const { suspect, distinctFrom, question: duplicate } = useDuplicateCheck(receipt, form, () => openSheet('reject'));
  const question = conflict ?? checking ?? oddLine.question ?? duplicate;

  const validated = useSubmit(form, async (entry) => {
    const draft = structuredClone(form.getValues());
    // She types straight on after a split, so that waits for nothing.
    if (!draft.split) await awaitUsuals(receipt.shopId, draft.lines);
    if (!isSameData(draft, form.getValues())) return;
    if (conflict || checking?.blocking || oddLine.raise() || duplicate?.blocking) return;
    await save({ ...withUnits(entry, draft, knownUsuals(receipt.shopId)), distinctFrom }, draft);
  });

  function submit(): void {
    focus.settle();
    validated.submit();
  }

  return { ...open, focus, fillIn, submission: { ...validated, submit }, question, suspect, sheet, openSheet, reopen };
}
