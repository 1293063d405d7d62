import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskBeforeUnload } from '@/hooks/ui/useAskBeforeUnload';
import type { Submission } from '@/hooks/ui/useSubmit';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface Props {
  title: string;
  submitLabel: string;
  submission: Submission;
  /** Whether closing asks first. By default it does once something is typed. */
  dirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. Render it only while it is open, so that it starts afresh each time. */
export function FormSheet({
  title,
  submitLabel,
  submission,
  dirty = submission.dirty,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  useAskBeforeUnload(dirty);
  // The question is not a second sheet, because iOS cannot dismiss two at once.
  const footer =
    asking && !submission.busy ? (
      <Notice tone="warning" message={t('discard.title')}>
        <Button label={t('discard.confirm')} variant="danger" onPress={onClose} />
        <Button label={t('cancel')} variant="quiet" onPress={() => setAsking(false)} />
      </Notice>
    ) : (
      <SubmitButton label={submitLabel} submission={submission} />
    );
  return (
    <Sheet
      visible
      title={title}
      busy={submission.busy}
      onClose={dirty ? () => setAsking(true) : onClose}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
