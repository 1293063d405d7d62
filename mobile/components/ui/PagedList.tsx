import type { FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedResult } from '@/hooks/api/usePagedList';
import type { QueryLike } from '@/hooks/api/useShowsOldData';
import { OfflineTag } from './OfflineTag';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';
import { RecyclingList, type Rows } from './RecyclingList';

type PassedOn =
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached' | 'extraData' | 'keyboardDismissMode' | 'testID';

interface Props<Row> extends Rows<Row>, Pick<FlashListProps<Row>, PassedOn> {
  /** A paged list, or a query that has read the whole of one. */
  list: QueryLike & Partial<Pick<PagedResult<unknown>, 'isFetchingNextPage' | 'loadMore' | 'noteVisible'>>;
  /** Shown when the list has loaded and there are no rows. */
  empty: ReactNode;
}

const PADDING = { paddingTop: 4, paddingBottom: 24 };
/** About a screenful. Left alone, the list draws two rows at a time and lays the screen out after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

/** A list that loads more at its end and refreshes when pulled, with its loading, error, empty and offline states. */
export function PagedList<Row>({ list, renderRow, empty, ...rest }: Props<Row>): ReactElement {
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  }

  return (
    <View className="flex-1">
      <OfflineTag query={list} />
      <RecyclingList
        renderRow={(row) => <View className="px-4 py-1.5">{renderRow(row)}</View>}
        ListEmptyComponent={
          <QueryState query={list} offlineTag={false}>
            {() => empty}
          </QueryState>
        }
        ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
        onViewableItemsChanged={list.noteVisible}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        refreshing={pulled}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PADDING}
        overrideProps={FIRST_DRAW}
        {...rest}
      />
    </View>
  );
}
