import { ownerCanRetake, type Receipt } from '@flower/domain/receipts';
import { rejectReasonIn } from '@flower/domain/rejections';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';
import { useReceiptView, type ReceiptView } from '@/hooks/receipts/useReceiptView';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { CameraStage } from './CameraStage';

function RetakeCamera({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const session = useCaptureSession({
    ...receipt,
    wholesalerName: receipt.wholesalerName ?? receipt.unlistedWholesaler,
    note: receipt.note ?? '',
  });
  const done = session.kept.length > 0;
  useEffect(() => {
    if (done) goBack();
  }, [done]);
  return (
    <CameraStage session={session}>
      <ScrollView className="max-h-32 flex-1">
        <Text variant="caption" className="text-center">
          {t('retake.owner', { reason: rejectReasonIn(receipt.rejectReason ?? '', language) })}
        </Text>
      </ScrollView>
    </CameraStage>
  );
}

/** Holds on to the receipt as it was, so that a change on the server cannot take a photo away from under her. */
function Retake({ view }: { view: ReceiptView }): ReactElement {
  const { t } = useTranslation('capture');
  const [opened, setOpened] = useState<Receipt>();
  if (!opened && view.data && view.data.status !== 'uploading' && ownerCanRetake(view.data)) setOpened(view.data);
  if (opened) return <RetakeCamera receipt={opened} />;
  return <QueryState query={view}>{() => <EmptyState icon="receipt-outline" message={t('noRetake')} />}</QueryState>;
}

export function RetakeScreen(): ReactElement {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useReceiptView(id);
  return (
    <Screen title={t('detail.retake')} scroll={false}>
      <Retake key={id} view={view} />
    </Screen>
  );
}
