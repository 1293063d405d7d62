import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useQueuedCaptures } from '@/hooks/capture/useCaptureQueue';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import { useClockIsBehind, useToday } from '@/store/captures/today';
import { describeRefusal } from '@/utils/capture/refusal';
import { formatDate } from '@/utils/format/format';

/** What went wrong in this round, on the device or at the server. */
export function CaptureNotices({ session: { errors, kept } }: { session: CaptureSession }): ReactElement | null {
  const { t } = useTranslation('capture');
  const today = useToday();
  const behind = useClockIsBehind();
  const refusals = useQueuedCaptures()
    .filter((capture) => kept.some(({ receiptId }) => receiptId === capture.receiptId))
    .flatMap((capture) => describeRefusal(capture) ?? []);
  const failures = [...errors, ...refusals].join('\n');
  if (!failures && !behind) return null;
  return (
    <ScrollView className="max-h-36 shrink-0 grow-0" contentContainerClassName="gap-2">
      <Notice tone="bad" message={failures} />
      <Notice tone="warning" message={behind ? t('clockBehind', { date: formatDate(today) }) : null} />
    </ScrollView>
  );
}
