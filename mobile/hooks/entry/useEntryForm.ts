import type { Entry } from '@flower/domain/entry';
import { draftOf, entryDraftSchema, type EntryDraft } from '@flower/domain/entryDraft';
import { Refusal } from '@flower/domain/problems';
import type { EntryTask } from '@flower/domain/queue';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryRun } from '@/store/entryRun';
import { showToast } from '@/store/toast';
import { forgetEntry, useUnsavedEntries } from '@/store/unsavedEntries';
import { hasCode } from '@/utils/api/errors';
import { useDuplicateCheck, type DuplicateCheck } from './useDuplicateCheck';
import { sendEntry } from './useReceiptEntry';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { useSubmit, type Submission } from '@/hooks/ui/useSubmit';

export interface EntryEditor {
  form: UseFormReturn<EntryDraft, unknown, Entry>;
  submission: Submission;
  duplicates: DuplicateCheck;
  /** The version of the receipt that she is working from. */
  version: number;
  /** She has typed something that the server does not have. */
  unsaved: boolean;
  /** The receipt as it is now, if someone else has changed it since. */
  conflict: ReceiptDetail | undefined;
  deleted: boolean;
  keepMine: () => void;
  takeTheirs: () => void;
}

export function useEntryForm({ receipt, shopName }: EntryTask, run: EntryRun): EntryEditor {
  const { t } = useTranslation(['entry', 'common']);
  const [recovered] = useState(() => useUnsavedEntries.getState()[receipt.id]);
  const [version, setVersion] = useState(recovered?.version ?? receipt.version);
  const [defaultValues] = useState(() => recovered?.draft ?? draftOf(receipt));
  const form = useForm({ resolver: zodResolver(entryDraftSchema), defaultValues, shouldFocusError: false });
  const duplicates = useDuplicateCheck(receipt.id, form.control);
  const latest = useReceipt(receipt.id);

  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const unsaved = isDirty || recovered !== undefined;
  const now = latest.data && latest.data.version > receipt.version ? latest.data : receipt;
  const conflict = now.version > version && !isSubmitting ? now : undefined;
  const deleted = hasCode(latest.error, 'not_found');

  const keepMine = (): void => setVersion(now.version);

  function takeTheirs(): void {
    forgetEntry(receipt.id);
    run.show(now);
  }

  // The owner may set the wholesaler or date while the receipt waits. With nothing typed, there is nothing to ask.
  useEffect(() => {
    if (conflict?.status === 'uploaded' && !unsaved) takeTheirs();
  });

  const { touch } = run;
  useEffect(
    () =>
      form.watch(() => {
        touch();
        // One field can mend another's fault, as a unit price does a missing amount.
        if (isSubmitted) void form.trigger();
      }).unsubscribe,
    [form, touch, isSubmitted],
  );

  const submission = useSubmit(form, async (entry) => {
    if (duplicates.blocking) throw new Refusal('probable_duplicate');
    const draft = form.getValues();
    const typed = { receiptId: receipt.id, shopName, version, draft };
    const saving = sendEntry(typed, { ...entry, distinctFrom: duplicates.distinctFrom });
    if (run.ahead && !draft.split && !conflict && !deleted) {
      saving.catch(() => showToast(t('unsaved.title', { shop: shopName }), 'bad'));
      return run.advance();
    }
    const rest = await saving;
    if (rest) return run.show(rest);
    showToast(t('common:saved'));
    run.advance();
  });

  return { form, submission, duplicates, version, unsaved, conflict, deleted, keepMine, takeTheirs };
}
