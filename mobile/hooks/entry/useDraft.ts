import { draftOf, entryDraftSchema } from '@flower/domain/entryDraft';
import type { EntryTask } from '@flower/domain/queue';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { forgetEntry, keepDraft, useUnsavedEntries, type UnsavedEntry } from '@/store/unsavedEntries';
import { isSameData } from '@/utils/api/isSameData';
import type { DraftForm } from './draftForm';
import type { FillIn } from './useReading';

export interface OpenDraft {
  form: DraftForm;
  /** The version of the receipt that she is working from. */
  version: number;
  /** What she typed earlier, if the form opened with that. */
  earlier: UnsavedEntry | undefined;
  /** She has typed something that the server does not have. */
  unsaved: boolean;
  /** She is done with the form, so what its closing stirs up is no typing. */
  stopKeeping: () => void;
  /** Throws her typing away, as the form closes. */
  discard: () => void;
}

/** A receipt's form. Each change is kept on the device, where a reload or the browser's Back cannot take it. */
export function useDraft({ receipt, shopName }: EntryTask, fillIn: FillIn | undefined, onType: () => void): OpenDraft {
  const receiptId = receipt.id;
  const [earlier] = useState(() => useUnsavedEntries.getState()[receiptId]);
  const [defaultValues] = useState(() => earlier?.draft ?? fillIn?.(draftOf(receipt)) ?? draftOf(receipt));
  const form = useForm({ resolver: zodResolver(entryDraftSchema), defaultValues, shouldFocusError: false });
  const { version } = earlier ?? receipt;
  const { isDirty, isSubmitted } = form.formState;
  const stopped = useRef(false);
  const touched = useRef(earlier !== undefined);

  useEffect(
    () =>
      form.watch((_values, { name }) => {
        onType();
        const draft = form.getValues();
        touched.current ||= !isSameData(draft, defaultValues);
        if (touched.current && !stopped.current) keepDraft({ receiptId, shopName, version, draft });
        // One field can mend another's fault, as a unit price does a missing amount.
        if (isSubmitted && name) void form.trigger();
      }).unsubscribe,
    [form, defaultValues, receiptId, shopName, version, isSubmitted, onType],
  );

  const stopKeeping = (): void => void (stopped.current = true);
  function discard(): void {
    stopKeeping();
    forgetEntry(receiptId);
  }
  return { form, version, earlier, unsaved: isDirty || earlier !== undefined, stopKeeping, discard };
}
