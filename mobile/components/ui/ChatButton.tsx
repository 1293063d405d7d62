import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { IconButton } from './IconButton';

export function ChatButton(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const label = unread ? t('withUnread', { label: t('chat'), number: unread }) : t('chat');
  return (
    <IconButton icon="chatbubble-ellipses-outline" label={label} badge={unread} onPress={() => router.push('/chat')} />
  );
}
