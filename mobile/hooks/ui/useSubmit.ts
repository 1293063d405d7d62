import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { get } from 'react-hook-form';
import { ApiError, errorMessage } from '@/utils/api/errors';
import { isSameData } from '@/utils/api/isSameData';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Something was typed. */
  dirty: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
}

/**
 * Validates a form and saves it, once at a time. The server's `fields` appear beside their inputs. A form that edits a
 * record sends `edited`, the values of just the fields that she changed, and so leaves a colleague's changes alone.
 */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  save: (values: Valid, edited: Partial<Valid>) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<string>();
  const running = useRef(false);
  // A try whose reply was lost may have saved a field, so it is sent again even if she has since changed it back.
  const unconfirmed = useRef(new Set<string>());

  function editedPart(values: Valid): Partial<Valid> {
    for (const [name, typed] of Object.entries(form.getValues()))
      if (!isSameData(typed, get(form.formState.defaultValues, name))) unconfirmed.current.add(name);
    const edited = Object.entries(values as object).filter(([name]) => unconfirmed.current.has(name));
    return Object.fromEntries(edited) as Partial<Valid>;
  }

  function show(thrown: unknown): void {
    const fields = Object.entries(thrown instanceof ApiError ? thrown.fields : {});
    const shown = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of shown)
      form.setError(name as Path<Typed>, { type: 'server', message }, { shouldFocus: true });
    if (shown.length === 0 || shown.length < fields.length) setError(errorMessage(thrown));
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setError(undefined);
    await form
      .handleSubmit((values) => save(values, editedPart(values)).then(() => unconfirmed.current.clear(), show))()
      .finally(() => (running.current = false));
  }

  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  return { submit: () => void submit(), busy, dirty, error };
}
