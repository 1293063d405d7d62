import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/utils/api/errors';
import { useRunning } from '@/hooks/ui/useRunning';
import { Button } from './Button';
import { Notice } from './Notice';
import type { SheetProps } from './OpenSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'children'> {
  message?: string;
  confirmLabel: string;
  /** For a question that is itself about cancelling. */
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet closes when this finishes, and shows the error if it fails. */
  onConfirm: () => unknown;
}

function OpenQuestion({
  title,
  onClose,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  disabled,
  onConfirm,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const [confirm, busy] = useRunning(async () => {
    setError(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (thrown) {
      setError(errorMessage(thrown));
    }
  });

  const [asked] = useState(title);
  const overtaken = title !== asked;
  useEffect(() => {
    if (overtaken) onClose();
  }, [overtaken, onClose]);
  if (overtaken) return null;

  return (
    <Sheet visible title={title} busy={busy} onClose={onClose}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <Notice tone="bad" message={error} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={confirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="quiet" disabled={busy} onPress={onClose} />
    </Sheet>
  );
}

/**
 * Asks before an action, and cannot be closed while that runs. The title is the question: if it changes while open,
 * as when a colleague has acted first, the sheet closes rather than ask something else under her finger.
 */
export function ConfirmSheet(props: Props): ReactElement | null {
  return props.visible ? <OpenQuestion {...props} /> : null;
}
