import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { FormSending } from '@/hooks/invoices/useChecklist';

export function ReadyMessage({ sending: { message, isCopied, copy } }: { sending: FormSending }): ReactElement | null {
  const { t } = useTranslation('collect');
  if (!message) return null;
  return (
    <Notice message={t(isCopied ? 'copied' : 'notCopied')}>
      <Text variant="caption" selectable>
        {message}
      </Text>
      <Button variant="quiet" icon="copy-outline" label={t('copy')} onPress={() => copy(message)} />
    </Notice>
  );
}
