import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { leaveOutSheet, sendAsNewReceipt } from '@/store/captures/queue';
import { retryUploads } from '@/store/captures/uploader';
import { sheetToLeaveOut } from '@/utils/capture/refusal';
import type { QueuedCapture } from '@/utils/capture/record';

/** The ways to send a receipt that is still on the device. */
export function UploadActions({ capture }: { capture: QueuedCapture }): ReactElement {
  const { t } = useTranslation('receipts');

  async function sendAsNew(): Promise<void> {
    await sendAsNewReceipt(capture);
    router.replace(`/receipt/${capture.id}`);
  }

  // A retake whose receipt has been deleted.
  if (capture.refusal === 'not_found') return <Button label={t('queue.asNew')} icon="add" onPress={sendAsNew} />;

  const refused = sheetToLeaveOut(capture);
  return (
    <View className="gap-2">
      {refused && (
        <Button
          label={t('queue.sendRest', { name: refused.name })}
          icon="cloud-upload-outline"
          onPress={() => leaveOutSheet(capture, refused.at)}
        />
      )}
      <Button
        label={t('queue.retry')}
        variant={refused ? 'secondary' : 'primary'}
        icon="refresh"
        onPress={retryUploads}
      />
    </View>
  );
}
