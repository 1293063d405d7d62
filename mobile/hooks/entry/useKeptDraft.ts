import { useEffect, useRef } from 'react';
import { forgetEntry, keepDraft, type TypedEntry } from '@/store/unsavedEntries';
import { isSameData } from '@/utils/api/isSameData';
import type { DraftForm } from './draftForm';

export interface KeptDraft {
  /** She is done with the form, so what its closing stirs up is no typing. */
  stop: () => void;
  discard: () => void;
}

/** Keeps each change to the form on the device, where a reload or the browser's Back cannot take it. */
export function useKeptDraft(form: DraftForm, of: Omit<TypedEntry, 'draft'>, recovered: boolean): KeptDraft {
  const { receiptId, shopName, version } = of;
  const stopped = useRef(false);
  const touched = useRef(recovered);
  useEffect(
    () =>
      form.watch(() => {
        const draft = form.getValues();
        touched.current ||= !isSameData(draft, form.formState.defaultValues);
        if (touched.current && !stopped.current) keepDraft({ receiptId, shopName, version, draft });
      }).unsubscribe,
    [form, receiptId, shopName, version],
  );

  const stop = (): void => void (stopped.current = true);
  return {
    stop,
    discard() {
      stop();
      forgetEntry(receiptId);
    },
  };
}
