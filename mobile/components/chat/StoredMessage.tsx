import { SERVICE_SENDER, type ChatMessage } from '@flower/domain/chat';
import { messageText } from '@flower/domain/receiptMessages';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { formatDateTime } from '@/utils/format/format';
import { currentLanguage } from '@/utils/format/i18n';
import { MessageBubble } from './MessageBubble';
import { MessageReceipt } from './MessageReceipt';

export const StoredMessage = memo(function StoredMessage({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const { senderId, senderRole, about, attachmentUrl, sentAt, readAt } = message;
  const mine = senderRole === useMe()?.user.role;
  const sender = senderId === SERVICE_SENDER ? t('notice') : !mine && t(`sides.${senderRole}`);
  const kind = (about?.kind === 'complaint' || about?.kind === 'question') && t(`receipt.${about.kind}`);
  return (
    <MessageBubble mine={mine} body={messageText(message, currentLanguage())} photoUrl={attachmentUrl}>
      <MessageReceipt message={message} />
      <Text variant="caption">
        {[sender, kind, formatDateTime(sentAt), mine && readAt && t('read')].filter(Boolean).join(' · ')}
      </Text>
    </MessageBubble>
  );
});
