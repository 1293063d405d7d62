import { needsRescan, needsRetake } from '@flower/domain/receipts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RescanButton } from '@/components/scans/RescanButton';
import { Button } from '@/components/ui/Button';
import { useIsOperator } from '@/hooks/account/useMe';
import type { ReceiptView } from '@/hooks/receipts/useReceiptView';
import { isEntered, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { openChatAbout } from './openChatAbout';
import { OwnerActions } from './OwnerActions';
import { ReceiptAmounts } from './ReceiptAmounts';
import { ReceiptSummary } from './ReceiptSummary';
import { ReceiptTalk } from './ReceiptTalk';
import { SplitCard } from './SplitCard';
import { UploadActions } from './UploadActions';

interface Props {
  receipt: ReceiptItem;
  view: ReceiptView;
  photo: ReactElement;
}

export function ReceiptDetails({ receipt, view: { detail, error }, photo }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const operator = useIsOperator();
  const { id } = receipt;
  const stored = receipt.status === 'uploading' ? undefined : receipt;
  const entered = isEntered(receipt);
  const chat = stored && (
    <Button
      label={t('talk.chat')}
      variant="secondary"
      icon="chatbubble-outline"
      onPress={() => openChatAbout(stored, operator)}
    />
  );
  return (
    <>
      <ReceiptSummary receipt={receipt} />
      {receipt.status === 'uploading' && <UploadActions capture={receipt.capture} />}
      {stored && !operator && needsRetake(stored) && (
        <Button label={t('detail.retake')} icon="camera" onPress={() => router.push(`/retake/${id}`)} />
      )}
      {stored && operator && needsRescan(stored) && <RescanButton receiptId={id} />}
      {stored?.duplicateOf && (
        <Button
          label={t('detail.original')}
          icon="receipt-outline"
          onPress={() => router.push(`/receipt/${stored.duplicateOf}`)}
        />
      )}
      {stored && <ReceiptTalk receipt={stored} />}
      {stored && <SplitCard receipt={stored} />}
      {photo}
      {stored && entered && (
        <ReceiptAmounts
          receipt={stored}
          lines={stored === detail ? detail.lines : undefined}
          offline={error !== null}
        />
      )}
      <View className="gap-2">
        {stored?.invoiceId && (
          <Button
            label={t('detail.invoice')}
            icon="document-text-outline"
            onPress={() => router.push(`/invoice/${stored.invoiceId}`)}
          />
        )}
        {operator ? (
          <>
            <Button
              label={t(entered ? 'detail.correct' : 'detail.enter')}
              variant="secondary"
              icon="create-outline"
              onPress={() => router.push(`/entry/${id}`)}
            />
            {chat}
          </>
        ) : (
          <OwnerActions receipt={receipt} copyCount={detail?.copyCount ?? 0} chat={chat} />
        )}
      </View>
    </>
  );
}
