import type { Entry } from '@flower/domain/entry';
import { holdsDraft, restOf, type EntryDraft } from '@flower/domain/entryDraft';
import type { EntryTask } from '@flower/domain/queue';
import { isUnderReview } from '@flower/domain/receipts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import type { EntryRun } from '@/store/entryRun';
import { sendEntry, wasRefused } from '@/store/sendEntry';
import { showToast } from '@/store/toast';
import type { OpenDraft } from './useDraft';
import { refreshSoldItems } from './useReceiptEntry';

export interface Saving {
  /** Where there is a next form, it opens before the server replies, so that no key of hers is lost. */
  save: (entry: Entry, draft: EntryDraft) => Promise<void>;
  /** What she last tried to save. */
  sent: EntryDraft | undefined;
  /** Moves on from an entry that the server is known to have. */
  finish: () => void;
}

export function useSave({ receipt, shopName }: EntryTask, run: EntryRun, open: OpenDraft): Saving {
  const { t } = useTranslation(['entry', 'common']);
  const { earlier, version } = open;
  const [sent, setSent] = useState(earlier?.halfTyped ? undefined : earlier?.draft);
  const [restId] = useState(() => earlier?.draft.restId ?? uuid.v4());

  function finish(): void {
    open.discard();
    showToast(t('common:saved'));
    run.advance();
  }

  async function save(entry: Entry, typed: EntryDraft): Promise<void> {
    const rest = typed.split ? restOf(receipt, entry, restId) : undefined;
    const draft = { ...typed, restId: rest?.id };
    const settles = isUnderReview(receipt) && version === receipt.version && holdsDraft(receipt, draft);
    const saving = sendEntry({ receiptId: receipt.id, shopName, version, draft }, entry, settles).then(() =>
      refreshSoldItems(entry.wholesalerId),
    );
    if (!rest && !run.ahead) {
      setSent(draft);
      return saving.then(finish);
    }
    open.stopKeeping();
    saving.catch((error: unknown) => {
      showToast(t(wasRefused(error) ? 'unsaved.refused' : 'unsaved.unconfirmed', { shop: shopName }), 'bad');
      if (rest) run.show(receipt, rest.id);
    });
    return rest ? run.show(rest) : run.advance();
  }

  return { save, sent, finish };
}
