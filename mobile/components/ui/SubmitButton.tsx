import type { ReactElement } from 'react';
import type { Submission } from '@/hooks/useSubmit';
import { Button } from './Button';
import { Notice } from './Notice';

/** A form's main button, under the reason why its last try failed. */
export function SubmitButton({ label, submission }: { label: string; submission: Submission }): ReactElement {
  return (
    <>
      <Notice tone="bad" message={submission.error} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
    </>
  );
}
