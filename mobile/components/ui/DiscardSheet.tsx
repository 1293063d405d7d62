import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before typed text is thrown away. */
export function DiscardSheet({ onDiscard, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={onDiscard}
    />
  );
}
