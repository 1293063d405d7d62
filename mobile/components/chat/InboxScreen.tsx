import type { Thread } from '@flower/domain/chat';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useThreads } from '@/hooks/chat/useThreads';
import { ThreadCard } from './ThreadCard';
import { ThreadView } from './ThreadView';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const wide = useIsWide();
  const threads = useThreads();
  const [open, setOpen] = useState<Thread>();

  const list = (
    <PagedList
      list={threads}
      rows={threads.items}
      keyExtractor={({ shopId }) => shopId}
      renderRow={(thread) => (
        <ThreadCard
          thread={thread}
          selected={wide && thread.shopId === open?.shopId}
          onPress={() => (wide ? setOpen(thread) : router.push(`/thread/${thread.shopId}`))}
        />
      )}
      empty={<EmptyState icon="chatbubbles-outline" message={t('noThreads')} />}
    />
  );
  const conversation = open ? (
    <View className="flex-1 border-l border-ink/15">
      <Text role="heading" variant="heading" className="border-b border-ink/15 px-4 py-3">
        {open.shopName}
      </Text>
      <ThreadView key={open.shopId} shopId={open.shopId} />
    </View>
  ) : (
    threads.items.length > 0 && <EmptyState icon="chatbubble-outline" message={t('chooseThread')} />
  );

  return (
    <Screen tab title={t('common:tabs.inbox')} scroll={false} width="full">
      <TwoPanes first={list} second={conversation} firstWidth={380} narrow="first" />
    </Screen>
  );
}
