import type { ReceiptChangeRecord, Recorded } from '@flower/domain/history';
import { groupDigits } from '@flower/domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useReceiptHistory } from '@/hooks/useReceiptEntry';
import { formatDate, formatDateTime, formatWon } from '@/utils/format';

type Wording = { [Field in keyof Recorded]: [label: string, say: (value: NonNullable<Recorded[Field]>) => string] };

const sayLine = ({ itemName, quantity, unitPrice, amount }: Recorded['lines'][number]): string =>
  [
    itemName,
    quantity !== null && `${quantity} ×`,
    unitPrice !== null && `${groupDigits(unitPrice)} =`,
    groupDigits(amount),
  ]
    .filter(Boolean)
    .join(' ');

const wordingOf = (t: TFunction<'entry'>): Wording => ({
  wholesalerName: [t('wholesaler'), String],
  purchaseDate: [t('date'), formatDate],
  taxType: [t('tax.label'), (value) => t(`tax.${value}`)],
  vatIncluded: [t('tax.vatIncluded'), (value) => t(value ? 'history.yes' : 'history.no')],
  evidence: [t('evidence.label'), (value) => t(`evidence.${value}`)],
  lines: [t('line.itemName'), (lines) => lines.map(sayLine).join(', ')],
  supplyAmount: [t('totals.supplyAmount'), formatWon],
  vatAmount: [t('totals.vatAmount'), formatWon],
  totalAmount: [t('totals.totalAmount'), formatWon],
  rejectReason: [t('reject.reason'), String],
});

function ChangeCard({ change }: { change: ReceiptChangeRecord }): ReactElement {
  const { t } = useTranslation('entry');
  return (
    <Card
      icon="create-outline"
      title={t(`history.actions.${change.action}`)}
      subtitle={`${change.actorEmail} · ${formatDateTime(change.at)}`}
    >
      {Object.entries(wordingOf(t)).map(([field, [label, say]]) => {
        const values = change.changes[field]?.map((value) => (value !== null && say(value as never)) || '–');
        return (
          values && (
            <Text key={field} variant="caption" selectable>
              {label}: {values.join(' → ')}
            </Text>
          )
        );
      })}
    </Card>
  );
}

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
