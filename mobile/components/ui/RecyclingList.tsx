import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** How far past the screen's edges rows are drawn. These are FlashList's own distances. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

/**
 * An empty first row. The list holds its first visible row in place when rows come and go above it. At the top that is
 * this one, so new rows come into view there.
 */
const TOP = 'top of the list';

export interface Rows<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement | null;
  keyExtractor: (row: Row) => string;
  getItemType?: (row: Row) => string;
}

type Item<Row> = Row | typeof TOP;
export type ListHandle<Row> = FlashListRef<Item<Row>>;

interface Props<Row> extends Rows<Row>, Omit<FlashListProps<Item<Row>>, keyof Rows<Row> | 'data' | 'renderItem'> {
  ref?: Ref<ListHandle<Row>>;
}

/** A row's size can be reported after the row has moved or gone, under an index that the list no longer has. */
function Cell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const report = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

/**
 * A FlashList that can lose rows. The plain one then throws "index out of bounds", for a late measurement
 * (Shopify/flash-list#2291) or for a spare cell that it kept past the new end (#2440), so this one keeps no spares.
 */
export function RecyclingList<Row>({ rows, renderRow, keyExtractor, getItemType, ...rest }: Props<Row>): ReactElement {
  const data = useMemo(() => (rows.length > 0 ? ([TOP, ...rows] as const) : []), [rows]);
  // The rows past the edge outnumber those on screen, so they are drawn in a later task.
  const [shown, setShown] = useState(false);
  return (
    <FlashList<Item<Row>>
      data={data}
      renderItem={({ item }) => (item === TOP ? null : renderRow(item))}
      keyExtractor={(item) => (item === TOP ? TOP : keyExtractor(item))}
      getItemType={(item) => (item === TOP ? TOP : getItemType?.(item))}
      CellRendererComponent={Cell}
      maxItemsInRecyclePool={0}
      drawDistance={shown ? DRAW_DISTANCE : 0}
      onLoad={() => setTimeout(() => setShown(true))}
      {...rest}
    />
  );
}
