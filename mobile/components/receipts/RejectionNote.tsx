import { needsRescan, type Receipt } from '@flower/domain/receipts';
import { rejectReasonIn } from '@flower/domain/rejections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useIsOperator } from '@/hooks/account/useMe';
import { useLanguage } from '@/hooks/ui/useLanguage';

/** Whose turn it is to photograph an unreadable receipt again, and why. */
export function RejectionNote({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const reader = useIsOperator() ? 'operator' : 'owner';
  const remedy = needsRescan(receipt) ? 'rescan' : 'retake';
  const herTurn = (reader === 'operator') === (remedy === 'rescan');
  return (
    <Text variant="caption" tone={herTurn ? 'bad' : 'ink'}>
      {t(`${remedy}.${reader}`, { reason: rejectReasonIn(receipt.rejectReason ?? '', language) })}
    </Text>
  );
}
