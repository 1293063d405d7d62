import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/utils/api/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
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

export function ConfirmSheet({
  visible,
  title,
  onClose,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  disabled,
  onConfirm,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  function close(): void {
    setError(undefined);
    onClose();
  }

  async function confirm(): Promise<void> {
    setBusy(true);
    try {
      await onConfirm();
      close();
    } catch (thrown) {
      setError(errorMessage(thrown));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Sheet visible={visible} title={title} onClose={close}>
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
      <Button label={cancelLabel ?? t('cancel')} variant="quiet" onPress={close} />
    </Sheet>
  );
}
