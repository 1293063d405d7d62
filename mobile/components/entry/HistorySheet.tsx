import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { useReceiptHistory } from '@/hooks/entry/useReceiptEntry';
import { ChangeCard } from './ChangeCard';

export function HistorySheet({ receiptId, onClose }: { receiptId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('entry');
  const history = useReceiptHistory(receiptId);
  return (
    <Sheet visible scroll={false} title={t('history.title')} onClose={onClose}>
      <PagedList
        list={history}
        rows={history.items}
        keyExtractor={({ id }) => String(id)}
        renderRow={(change) => <ChangeCard change={change} />}
        empty={<EmptyState icon="time-outline" message={t('history.empty')} />}
      />
    </Sheet>
  );
}
