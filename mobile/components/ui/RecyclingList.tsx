import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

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
  return <FlashList CellRendererComponent={Cell} maxItemsInRecyclePool={0} {...props} />;
}
