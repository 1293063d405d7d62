import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useFailedMessages } from '@/hooks/chat/useUnsent';
import { IconButton } from './IconButton';

export function ChatButton(): ReactElement {
  const { t } = useTranslation(['common', 'chat']);
  const unread = useUnreadCount();
  const failed = useFailedMessages().length;
  const label = unread ? t('withUnread', { label: t('chat'), number: unread }) : t('chat');
  return (
    <IconButton
      icon={failed ? 'alert-circle' : 'chatbubble-ellipses-outline'}
      tone={failed ? 'bad' : undefined}
      label={failed ? `${label}, ${t('chat:unsent', { count: failed })}` : label}
      badge={unread}
      onPress={() => router.push('/chat')}
    />
  );
}
