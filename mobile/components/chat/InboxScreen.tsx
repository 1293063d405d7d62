import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useThreads } from '@/hooks/chat/useThreads';
import { useFailedMessages } from '@/hooks/chat/useUnsent';
import { FoundShops } from './FoundShops';
import { ShopThread } from './ShopThread';
import { ThreadCard } from './ThreadCard';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const wide = useIsWide();
  const threads = useThreads();
  const failed = useFailedMessages();
  const [openId, setOpenId] = useState<string>();
  const [typed, setTyped] = useState('');
  const phrase = useDeferredValue(typed.trim());
  const selectedId = wide ? openId : undefined;
  const open = (shopId: string): void => (wide ? setOpenId(shopId) : router.push(`/thread/${shopId}`));

  const latest = (
    <PagedList
      list={threads}
      rows={threads.items}
      keyExtractor={({ shopId }) => shopId}
      renderRow={(thread) => (
        <ThreadCard thread={thread} selected={thread.shopId === selectedId} onPress={() => open(thread.shopId)} />
      )}
      empty={<EmptyState icon="chatbubbles-outline" message={t('noThreads')} />}
    />
  );
  const list = (
    <>
      <View className="gap-2 px-4 py-2">
        <TextField
          label={t('search')}
          placeholder={t('searchHint')}
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          autoCorrect={false}
        />
        {failed.length > 0 && (
          <Notice tone="bad" message={t('unsent', { count: failed.length })}>
            <Button variant="secondary" label={t('openThread')} onPress={() => open(failed[0]!.shopId)} />
          </Notice>
        )}
      </View>
      {phrase ? <FoundShops phrase={phrase} selectedId={selectedId} onOpen={open} /> : latest}
    </>
  );
  const conversation = openId ? (
    <View className="flex-1 border-l border-ink/15">
      <ShopThread shopId={openId} />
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
