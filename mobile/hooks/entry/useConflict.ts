import type { EntryDraft } from '@flower/domain/entryDraft';
import { isWaiting, type ReceiptDetail } from '@flower/domain/receipts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasArrived } from '@/store/sendEntry';
import type { Question } from '@/utils/entry/question';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { summarize } from '@/utils/entry/summarize';
import type { DraftForm } from './draftForm';
import { useLatestReceipt } from './useLatestReceipt';

interface Options {
  receipt: ReceiptDetail;
  /** The version that she is working from. */
  version: number;
  /** She has typed something, or has a sheet open. */
  atWork: boolean;
  /** What she last tried to save. */
  sent: EntryDraft | undefined;
  reopen: (now: ReceiptDetail, keepTyping?: boolean) => void;
  /** The change is her own save, whose reply was lost. */
  onArrived: () => void;
}

/** Watches for changes to the open receipt, and asks about those that clash with her typing. */
export function useConflict(form: DraftForm, options: Options): Question | undefined {
  const { receipt, version, atWork, sent, reopen, onArrived } = options;
  const { t } = useTranslation('entry');
  const { now, gone } = useLatestReceipt(receipt);
  const changed = now.version > version && !form.formState.isSubmitting;
  const own = changed && sent !== undefined && hasArrived({ version, draft: sent }, now);

  useEffect(() => {
    if (own && (sent.split || hasArrived({ version, draft: form.getValues() }, now))) onArrived();
    else if (own) reopen(now, true);
    // The owner may set the wholesaler or date while the receipt waits. With nothing typed, there is nothing to ask.
    else if (changed && isWaiting(now) && !atWork) reopen(now);
  });

  if (gone) return { message: t('deleted'), answers: [], blocking: true };
  if (!changed || own) return undefined;
  const summary = summarize(now);
  const theirs = { label: t('conflict.takeTheirs'), keys: SHORTCUTS.take, give: () => reopen(now) };
  const mine = { label: t('conflict.keepMine'), keys: SHORTCUTS.keep, give: () => reopen(now, true) };
  // Saved on one half, an entry of the whole paper would count the other half's goods twice, and the reverse loses them.
  return Boolean(now.paperId) !== Boolean(form.getValues('paperId'))
    ? {
        message: t(now.paperId ? 'conflict.split' : 'conflict.unsplit', { summary }),
        answers: [theirs],
        blocking: true,
      }
    : { message: t('conflict.message', { summary }), answers: [mine, theirs], blocking: true };
}
