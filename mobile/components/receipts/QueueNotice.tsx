import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useHeldUpCount } from '@/hooks/capture/useCaptureQueue';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { retryUploads } from '@/store/captures/uploader';

/** Says that photos are held up on the device, and offers to send them now. Shows nothing while uploads go well. */
export function QueueNotice(): ReactElement {
  const { t } = useTranslation(['receipts', 'capture']);
  const heldUp = useHeldUpCount();
  const unreadable = useCaptureQueueStore((queue) => queue.unreadable);
  const evictable = useCaptureQueueStore((queue) => queue.evictable);
  return (
    <>
      <Notice tone="info" message={heldUp ? t('queue.heldUp', { count: heldUp }) : null}>
        {evictable && <Text variant="caption">{t('capture:evictable')}</Text>}
        <Button label={t('queue.retry')} variant="secondary" icon="refresh" onPress={retryUploads} />
      </Notice>
      <Notice tone="warning" message={unreadable ? t('queue.unreadable', { count: unreadable }) : null} />
    </>
  );
}
