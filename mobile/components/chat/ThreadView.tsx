import type { ChatMessage } from '@flower/domain/chat';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { useConversation, type Conversation } from '@/hooks/chat/useConversation';
import { useIsOperator } from '@/hooks/account/useMe';
import type { Unsent } from '@/store/chatOutbox';
import { Composer } from './Composer';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

/** One shop's messages above the box to write in. Its key must be the shop's id. */
export function ThreadView({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const operator = useIsOperator();
  const list = useRef<FlatList<Unsent | ChatMessage>>(null);
  const { history, messages, unsent, connected, send, retry } = useConversation(shopId);
  const rows = [...unsent, ...messages];

  const sendAndShow: Conversation['send'] = (content) => {
    send(content);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <View className="flex-1">
      {rows.length === 0 ? (
        <QueryState query={history} offlineTag={false}>
          {() => <EmptyState icon="chatbubbles-outline" message={t(operator ? 'emptyForTeam' : 'empty')} />}
        </QueryState>
      ) : (
        <FlatList
          ref={list}
          inverted
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) =>
            'seq' in item ? (
              <StoredMessage message={item} />
            ) : (
              <UnsentMessage message={item} connected={connected} onRetry={() => retry(item)} />
            )
          }
          initialNumToRender={12}
          onEndReached={history.loadMore}
          onViewableItemsChanged={history.noteVisible}
          ListFooterComponent={history.isFetchingNextPage ? <Spinner /> : null}
          keyboardShouldPersistTaps="handled"
        />
      )}
      <Composer shopId={shopId} connected={connected} send={sendAndShow} />
    </View>
  );
}
