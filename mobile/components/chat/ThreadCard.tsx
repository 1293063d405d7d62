import type { Thread } from '@flower/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format/format';

interface Props {
  thread: Thread;
  selected: boolean;
  onPress: () => void;
}

export function ThreadCard({ thread, ...card }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { shopName, shopStatus, unreadCount, lastMessage } = thread;
  const facts = [formatDateTime(lastMessage.sentAt), shopStatus !== 'verified' && t(`shopStatus.${shopStatus}`)];
  return (
    <Card
      {...card}
      icon="chatbubble-ellipses"
      title={shopName}
      subtitle={facts.filter(Boolean).join(' · ')}
      label={unreadCount > 0 ? t('common:withUnread', { label: shopName, number: unreadCount }) : undefined}
      trailing={<Badge count={unreadCount} />}
    >
      <Text numberOfLines={1} bold={unreadCount > 0}>
        {lastMessage.body || t('photo')}
      </Text>
    </Card>
  );
}
