import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCaptureQueueStore } from '@/store/captures/queue';
import type { QueuedCapture } from '@/utils/capture/record';
import { describeRefusal } from '@/utils/capture/refusal';

/** How far a queued photo has come, or why it is held up. */
export function UploadState({ capture }: { capture: QueuedCapture }): ReactElement | null {
  const { t } = useTranslation('receipts');
  const { id, refusal } = capture;
  const progress = useCaptureQueueStore((queue) => queue.progress[id]);
  const delayed = useCaptureQueueStore(({ setbacks, offline }) => id in setbacks && !offline);

  if (refusal) {
    return (
      <Text variant="caption" tone="bad">
        {describeRefusal(capture)}
      </Text>
    );
  }
  if (progress !== undefined) return <ProgressBar value={progress} label={t('queue.progress')} />;
  return delayed ? <Text variant="caption">{t('queue.willRetry')}</Text> : null;
}
