import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import type { PagedResult } from '@/hooks/api/usePagedList';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { ReceiptRow } from './ReceiptRow';

interface Props {
  list: PagedResult<unknown>;
  rows: ReceiptItem[];
  header?: ReactElement;
  empty: ReactNode;
}

export function ReceiptList({ header, ...paged }: Props): ReactElement {
  return (
    <PagedList
      {...paged}
      testID="receipt-list"
      renderRow={(receipt) => <ReceiptRow receipt={receipt} />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
    />
  );
}
