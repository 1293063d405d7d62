import type { Entry } from '@flower/domain/entry';
import type { EntryDraft } from '@flower/domain/entryDraft';
import type { UseFormReturn } from 'react-hook-form';

export type DraftForm = UseFormReturn<EntryDraft, unknown, Entry>;

/** The options of a `setValue` that is her own doing. */
export const EDIT = { shouldDirty: true };
