import type { EntryDraft } from '@flower/domain/entryDraft';
import { isWaiting, type ReceiptDetail } from '@flower/domain/receipts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { hasArrived } from '@/store/sendEntry';
import { awaitsSplit, useUnsavedEntries } from '@/store/unsavedEntries';
import { hasCode } from '@/utils/api/errors';
import type { Question } from '@/utils/entry/question';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { summarize } from '@/utils/entry/summarize';
import type { DraftForm } from './draftForm';

interface Options {
  receipt: ReceiptDetail;
  /** The version that she is working from. */
  version: number;
  unsaved: boolean;
  /** What she last tried to save. */
  sent: EntryDraft | undefined;
  onKeepMine: (version: number) => void;
  onTakeTheirs: (now: ReceiptDetail) => void;
  /** The change is her own save, whose reply was lost. */
  onArrived: () => void;
}

/** Watches for changes to the open receipt, and asks about those that clash with her typing. */
export function useConflict(form: DraftForm, options: Options): Question | undefined {
  const { receipt, version, unsaved, sent, onKeepMine, onTakeTheirs, onArrived } = options;
  const { t } = useTranslation('entry');
  const exists = useUnsavedEntries((entries) => !awaitsSplit(entries, receipt.id));
  const latest = useReceipt(receipt.id, exists);
  const now = latest.data && latest.data.version > receipt.version ? latest.data : receipt;
  const changed = now.version > version && !form.formState.isSubmitting;
  const own = changed && sent !== undefined && hasArrived({ version, draft: sent }, now);

  useEffect(() => {
    if (own && (sent.split || hasArrived({ version, draft: form.getValues() }, now))) onArrived();
    else if (own) onKeepMine(now.version);
    // The owner may set the wholesaler or date while the receipt waits. With nothing typed, there is nothing to ask.
    else if (changed && isWaiting(now) && !unsaved) onTakeTheirs(now);
  });

  if (hasCode(latest.error, 'not_found')) return { message: t('deleted'), answers: [], blocking: true };
  if (!changed || own) return undefined;
  const summary = summarize(now);
  const theirs = { label: t('conflict.takeTheirs'), keys: SHORTCUTS.take, give: () => onTakeTheirs(now) };
  const mine = { label: t('conflict.keepMine'), keys: SHORTCUTS.keep, give: () => onKeepMine(now.version) };
  // Saved on one half, an entry of the whole paper would count the other half's goods twice, and the reverse loses them.
  return Boolean(now.paperId) !== Boolean(form.getValues('paperId'))
    ? {
        message: t(now.paperId ? 'conflict.split' : 'conflict.unsplit', { summary }),
        answers: [theirs],
        blocking: true,
      }
    : { message: t('conflict.message', { summary }), answers: [mine, theirs], blocking: true };
}
