import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedResult } from '@/hooks/api/usePagedList';
import type { QueryLike } from '@/hooks/api/useShowsOldData';
import { OfflineTag } from './OfflineTag';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';
import { RecyclingList } from './RecyclingList';

type PassedOn =
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached' | 'extraData' | 'keyboardDismissMode' | 'testID';

interface Props<Row> extends Pick<FlashListProps<Row>, PassedOn> {
  /** A paged list, or a query that has read the whole of one. */
  list: QueryLike & Partial<Pick<PagedResult<unknown>, 'isFetchingNextPage' | 'loadMore' | 'noteVisible'>>;
  /** The list's items, or rows made from them. */
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement | null;
  keyExtractor: (row: Row) => string;
  getItemType?: (row: Row) => string;
  /** Shown when the list has loaded and there are no rows. */
  empty: ReactNode;
}

const PADDING = { paddingTop: 4, paddingBottom: 24 };
/**
 * An empty first row. The list holds its first visible row in place when rows come and go above it. At the top that is
 * this one, so new rows come into view there.
 */
const TOP = 'top of the list';
/** About a screenful. Left alone, the list draws two rows at a time and lays the screen out after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

/** A list that loads more at its end and refreshes when pulled, with its loading, error, empty and offline states. */
export function PagedList<Row>({
  list,
  rows,
  renderRow,
  keyExtractor,
  getItemType,
  empty,
  ...rest
}: Props<Row>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const data = useMemo(() => (rows.length > 0 ? ([TOP, ...rows] as const) : []), [rows]);

  function refresh(): void {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  }

  return (
    <View className="flex-1">
      <OfflineTag query={list} />
      <RecyclingList<Row | typeof TOP>
        data={data}
        renderItem={({ item }) => (item === TOP ? null : <View className="px-4 py-1.5">{renderRow(item)}</View>)}
        keyExtractor={(item) => (item === TOP ? TOP : keyExtractor(item))}
        getItemType={(item) => (item === TOP ? TOP : getItemType?.(item))}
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
