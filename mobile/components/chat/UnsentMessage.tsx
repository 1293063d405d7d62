import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { dropUnsent, type Unsent } from '@/store/chatOutbox';
import { MessageBubble } from './MessageBubble';

interface Props {
  message: Unsent;
  connected: boolean;
  onRetry: () => void;
}

export function UnsentMessage({ message, connected, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  return (
    <MessageBubble mine body={message.body} photoUrl={message.attachmentUrl ?? message.photo?.uri}>
      {message.sending ? (
        <Text variant="caption">{t('sending')}</Text>
      ) : (
        <>
          <Text role="alert" variant="caption" tone="bad" className="text-right">
            {message.refusal ?? t('notSent')}
          </Text>
          <View className="flex-row gap-2">
            <Button label={t('common:delete')} variant="quiet" onPress={() => dropUnsent(message.id)} />
            <Button
              label={t('common:retry')}
              variant="secondary"
              icon="refresh"
              disabled={!connected}
              onPress={onRetry}
            />
          </View>
        </>
      )}
    </MessageBubble>
  );
}
