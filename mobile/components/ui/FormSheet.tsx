import { useState, type ReactElement, type ReactNode } from 'react';
import type { Submission } from '@/hooks/useSubmit';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface Props {
  title: string;
  submitLabel: string;
  submission: Submission;
  /** Something was typed, so closing asks first. */
  dirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. Render it only while it is open, so that it starts afresh each time. */
export function FormSheet({ title, submitLabel, submission, dirty, onClose, children }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={dirty ? () => setAsking(true) : onClose}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      {children}
      <DiscardSheet visible={asking} onClose={() => setAsking(false)} onDiscard={onClose} />
    </Sheet>
  );
}
