import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** How far past the screen's edges rows are drawn. These are FlashList's own distances. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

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
export function RecyclingList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  // The rows past the edge outnumber those on screen, so they are drawn in a later task.
  const [shown, setShown] = useState(false);
  return (
    <FlashList
      CellRendererComponent={Cell}
      maxItemsInRecyclePool={0}
      drawDistance={shown ? DRAW_DISTANCE : 0}
      onLoad={() => setTimeout(() => setShown(true))}
      {...props}
    />
  );
}
