import type { Entry } from '@flower/domain/entry';
import type { EntryDraft } from '@flower/domain/entryDraft';
import type { UseFormReturn } from 'react-hook-form';

export type DraftForm = UseFormReturn<EntryDraft, unknown, Entry>;

/** The options of a `setValue` that is her own doing. */
export const EDIT = { shouldDirty: true };

/** Notes that what a question was about is right as it stands. */
export function confirm({ getValues, setValue }: DraftForm, key: string): void {
  setValue('confirmed', [...(getValues('confirmed') ?? []), key]);
}
