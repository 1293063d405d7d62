import { SERVICE_SENDER, type ChatMessage } from '@flower/domain/chat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { formatDateTime } from '@/utils/format/format';
import { MessageBubble } from './MessageBubble';

export const StoredMessage = memo(function StoredMessage({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const { senderId, senderRole, body, attachmentUrl, sentAt, readAt } = message;
  const mine = senderRole === useMe()?.user.role;
  const sender = senderId === SERVICE_SENDER ? t('notice') : !mine && t(`sides.${senderRole}`);
  return (
    <MessageBubble mine={mine} body={body} photoUrl={attachmentUrl}>
      <Text variant="caption">
        {[sender, formatDateTime(sentAt), mine && readAt && t('read')].filter(Boolean).join(' · ')}
      </Text>
    </MessageBubble>
  );
});
