import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** Within this many points of the end, the newest message is in view. */
const NEAR_END = 40;
const DRAWN_WITHIN_MS = 100;
const SETTLED_WITHIN_MS = 600;

interface ThreadScroll<Row> {
  /** Neither holds while the thread is still on its way to where it opens. */
  atEnd: boolean;
  isAway: boolean;
  showEnd: () => void;
  /** For an inverted list. */
  listProps: Pick<FlatListProps<Row>, 'onScroll' | 'onScrollToIndexFailed'> & { ref: RefObject<FlatList<Row> | null> };
}

/** Follows her place in a thread. It opens at the latest message about `receiptId`, if that is among the rows. */
export function useThreadScroll<Row extends { receiptId?: string | null }>(
  rows: Row[],
  receiptId: string | undefined,
): ThreadScroll<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [hasSought, setHasSought] = useState(false);
  const [misses, setMisses] = useState(0);
  const index = receiptId ? rows.findIndex((row) => row.receiptId === receiptId) : -1;
  const isFound = index >= 0;

  const seek = useEffectEvent(() => ref.current?.scrollToIndex({ index, viewPosition: 1, animated: false }));
  useEffect(() => {
    if (!isFound) return;
    const timers = [setTimeout(() => seek(), DRAWN_WITHIN_MS), setTimeout(() => setHasSought(true), SETTLED_WITHIN_MS)];
    return () => timers.forEach(clearTimeout);
  }, [isFound, misses]);

  const scrollTo = (offset: number): void => ref.current?.scrollToOffset({ offset, animated: false });
  return {
    atEnd: atEnd && (hasSought || !isFound),
    isAway: !atEnd,
    showEnd: () => scrollTo(0),
    listProps: {
      ref,
      onScroll: ({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y < NEAR_END),
      // A row has no place until the list has come near enough to draw it.
      onScrollToIndexFailed: ({ averageItemLength }) => {
        scrollTo(averageItemLength * index);
        setMisses(misses + 1);
      },
    },
  };
}
