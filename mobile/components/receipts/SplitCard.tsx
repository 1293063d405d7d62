import { isCounted, type Receipt } from '@flower/domain/receipts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatWon } from '@/utils/format/format';
import { paperTotal } from '@/utils/receipts/receiptRows';

/** Both halves of a split paper, and why there are two. */
export function SplitCard({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation('receipts');
  const { otherHalf } = receipt;
  if (!otherHalf) return null;
  const total = paperTotal(receipt);
  return (
    <Card icon="link-outline" title={t('split.title')} subtitle={t('split.why')}>
      {[receipt, otherHalf].map((half) => (
        <ValueRow
          key={half.id}
          label={t(half === receipt ? 'split.thisPart' : 'split.part', { type: t(`detail.${half.taxType}`) })}
          value={
            isCounted(half)
              ? formatWon(half.totalAmount)
              : t(half.status === 'rejected' ? 'status.rejected' : 'status.uploaded')
          }
        />
      ))}
      {total !== undefined && <ValueRow label={t('split.total')} value={formatWon(total)} bold />}
      <Button label={t('split.other')} variant="secondary" onPress={() => router.replace(`/receipt/${otherHalf.id}`)} />
    </Card>
  );
}
