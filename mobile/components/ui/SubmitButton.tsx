import { useContext, type ReactElement } from 'react';
import type { Submission } from '@/hooks/ui/useSubmit';
import { Button } from './Button';
import { Notice } from './Notice';
import { Revealed } from './RevealingScroll';
import { SheetShown } from './sheetShown';

/** A form's main button, under the reason why its last try failed. */
export function SubmitButton({ label, submission }: { label: string; submission: Submission }): ReactElement {
  const onPage = useContext(SheetShown) === undefined;
  return (
    <>
      <Notice tone="bad" message={submission.error} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
      {/* The reason, and then the "Offline" tag, push the button down, and with large text off the screen. */}
      {onPage && submission.error ? <Revealed stays /> : null}
    </>
  );
}
