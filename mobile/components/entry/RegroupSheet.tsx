import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { KeyHint } from '@/components/ui/KeyHint';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useKeys } from '@/hooks/ui/useKeys';
import { errorMessage } from '@/utils/api/errors';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props {
  title: string;
  keys: string;
  confirmLabel: string;
  write: { isPending: boolean; error: Error | null };
  /** Left out until she has chosen what to join or part. */
  onConfirm: (() => void) | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** The frame that joining and parting share, which Ctrl+Enter confirms. */
export function RegroupSheet({ title, keys, confirmLabel, write, onConfirm, onClose, children }: Props): ReactElement {
  const { isPending: busy, error } = write;
  useKeys({ [SHORTCUTS.save]: () => busy || onConfirm?.() }, ({ inSheet }) => inSheet);
  const footer = (
    <>
      <Notice tone="bad" message={error && errorMessage(error)} />
      <Button label={confirmLabel} busy={busy} disabled={!onConfirm} onPress={() => onConfirm?.()} />
    </>
  );
  return (
    <Sheet visible {...{ title, busy, footer, onClose }}>
      {children}
      <KeyHint keys={keys} />
    </Sheet>
  );
}
