import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { useConversation, type Conversation } from '@/hooks/chat/useConversation';
import { useIsOperator } from '@/hooks/account/useMe';
import { useReadMark } from '@/hooks/chat/useReadMark';
import { useThreadScroll } from '@/hooks/chat/useThreadScroll';
import { Composer } from './Composer';
import { StoredMessage } from './StoredMessage';
import { SubjectBar } from './SubjectBar';
import { UnsentMessage } from './UnsentMessage';

/** One shop's messages above the box to write in. Its key must be the shop's id. */
export function ThreadView({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const operator = useIsOperator();
  const { receiptId } = useLocalSearchParams<{ receiptId?: string }>();
  const { history, messages, unsent, connected, send, retry } = useConversation(shopId);
  const rows = [...unsent, ...messages];
  const { atEnd, isAway, showEnd, listProps } = useThreadScroll(rows, receiptId);
  const unread = useReadMark(shopId, messages, atEnd);

  const sendAndShow: Conversation['send'] = (content) => send({ ...content, receiptId }).then(showEnd);

  return (
    <View className="flex-1">
      {rows.length === 0 ? (
        <QueryState query={history} offlineTag={false}>
          {() => <EmptyState icon="chatbubbles-outline" message={t(operator ? 'emptyForTeam' : 'empty')} />}
        </QueryState>
      ) : (
        <FlatList
          {...listProps}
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
      {isAway && unread > 0 && (
        <Button
          icon="arrow-down"
          label={t('arrived', { count: unread })}
          onPress={showEnd}
          className="my-2 self-center"
        />
      )}
      {receiptId ? (
        <SubjectBar receiptId={receiptId} onClear={() => router.setParams({ receiptId: undefined })} />
      ) : null}
      <Composer shopId={shopId} connected={connected} send={sendAndShow} />
    </View>
  );
}
