import { isCounted, needsRescan, needsRetake } from '@flower/domain/receipts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RescanButton } from '@/components/scans/RescanButton';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useIsOperator } from '@/hooks/account/useMe';
import { useReceiptView } from '@/hooks/receipts/useReceiptView';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { OwnerActions } from './OwnerActions';
import { ReceiptAmounts } from './ReceiptAmounts';
import { ReceiptPhoto } from './ReceiptPhoto';
import { ReceiptSummary } from './ReceiptSummary';

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useReceiptView(id);
  const operator = useIsOperator();
  const [photoAlone, setPhotoAlone] = useState(false);

  function details(receipt: ReceiptItem): ReactElement {
    const photo = <ReceiptPhoto receipt={receipt} alone={photoAlone} onToggle={() => setPhotoAlone(!photoAlone)} />;
    if (photoAlone) return photo;
    const stored = receipt.status === 'uploading' ? undefined : receipt;
    const entered = stored !== undefined && isCounted(stored);
    return (
      <>
        <ReceiptSummary receipt={receipt} />
        {stored && !operator && needsRetake(stored) && (
          <Button label={t('detail.retake')} icon="camera" onPress={() => router.push(`/retake/${id}`)} />
        )}
        {stored && operator && needsRescan(stored) && <RescanButton receiptId={id} />}
        {photo}
        {entered && <ReceiptAmounts receipt={stored} lines={view.lines} offline={view.error !== null} />}
        <View className="gap-2">
          {stored?.invoiceId && (
            <Button
              label={t('detail.invoice')}
              icon="document-text-outline"
              onPress={() => router.push(`/invoice/${stored.invoiceId}`)}
            />
          )}
          {operator ? (
            <Button
              label={t(entered ? 'detail.correct' : 'detail.enter')}
              variant="secondary"
              icon="create-outline"
              onPress={() => router.push(`/entry/${id}`)}
            />
          ) : (
            <OwnerActions receipt={receipt} />
          )}
        </View>
      </>
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      scroll={!photoAlone}
      width={photoAlone ? 'full' : 'normal'}
      onBack={photoAlone ? () => setPhotoAlone(false) : undefined}
    >
      <QueryState query={view}>{details}</QueryState>
    </Screen>
  );
}
