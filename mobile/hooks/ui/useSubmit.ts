import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { get } from 'react-hook-form';
import { ApiError, errorMessage } from '@/utils/api/errors';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Something was typed. */
  dirty: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
}

/** Validates a form and saves it, once at a time. The server's `fields` appear beside their inputs. */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  save: (values: Valid) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<string>();
  const running = useRef(false);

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
      .handleSubmit((values) => save(values).catch(show))()
      .finally(() => (running.current = false));
  }

  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  return { submit: () => void submit(), busy, dirty, error };
}
