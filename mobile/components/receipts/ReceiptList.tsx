import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import type { GroupedList } from '@/hooks/receipts/useReceiptGroups';
import { isHeading, withHeadings } from '@/utils/receipts/headings';
import { DayHeading } from './DayHeading';
import { ReceiptRow } from './ReceiptRow';

interface Props extends GroupedList {
  header: ReactNode;
  empty: ReactNode;
}

export function ReceiptList({ list, groups, header, empty }: Props): ReactElement {
  const rows = useMemo(() => withHeadings(groups), [groups]);
  return (
    <PagedList
      {...{ list, rows, empty }}
      testID="receipt-list"
      renderRow={(row) =>
        isHeading(row) ? (
          <DayHeading heading={row} />
        ) : (
          <ReceiptRow receipt={row} underDay={!groups.added.includes(row)} />
        )
      }
      getItemType={(row) => (isHeading(row) ? 'heading' : 'receipt')}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<View className="gap-2 px-4">{header}</View>}
    />
  );
}
