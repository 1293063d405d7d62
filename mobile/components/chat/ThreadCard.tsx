import type { Thread } from '@flower/domain/chat';
import { messageText } from '@flower/domain/receiptMessages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format/format';
import { currentLanguage } from '@/utils/format/i18n';
import { describeShop } from './describeShop';

interface Props {
  thread: Thread;
  selected: boolean;
  onPress: () => void;
}

export function ThreadCard({ thread, ...card }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { shopName, shopBizRegNo, shopStatus, unreadCount, lastMessage } = thread;
  return (
    <Card
      {...card}
      icon="chatbubble-ellipses"
      title={shopName}
      subtitle={`${describeShop({ bizRegNo: shopBizRegNo, status: shopStatus })}\n${formatDateTime(lastMessage.sentAt)}`}
      label={unreadCount > 0 ? t('common:withUnread', { label: shopName, number: unreadCount }) : undefined}
      trailing={<Badge count={unreadCount} />}
    >
      <Text numberOfLines={1} bold={unreadCount > 0}>
        {messageText(lastMessage, currentLanguage()).replace(/\n(• )?/g, ' · ') || t('photo')}
      </Text>
    </Card>
  );
}
