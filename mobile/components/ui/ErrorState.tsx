import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, hasCode, isUnreachable } from '@/utils/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Why something could not be loaded, with another try unless it is gone. */
export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={errorMessage(error)}
    >
      {!hasCode(error, 'not_found') && (
        <Button label={t('retry')} variant="secondary" icon="refresh" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
