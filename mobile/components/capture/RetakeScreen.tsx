import { ownerCanRetake, type Receipt } from '@flower/domain/receipts';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';
import { useReceiptView, type ReceiptView } from '@/hooks/receipts/useReceiptView';
import { CameraStage } from './CameraStage';

function RetakeCamera({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const session = useCaptureSession(receipt);
  const done = session.kept.length > 0;
  useEffect(() => {
    if (done) goBack();
  }, [done]);
  return (
    <CameraStage session={session}>
      <Text variant="caption" numberOfLines={2} className="flex-1 text-center">
        {t('retake.owner', { reason: receipt.rejectReason ?? '' })}
      </Text>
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
