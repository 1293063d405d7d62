import { describeProblem, PROBLEMS, type ProblemCode } from '@flower/domain/problems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useCaptureQueueStore } from '@/store/captures/queue';
import type { QueuedCapture } from '@/utils/capture/record';

/** Refusals whose general wording would not tell her what to do about a queued photo. */
const EXPLAINED = ['future_date', 'not_found', 'receipt_not_rejected', 'photo_lost'] as const;

/** How far a queued photo has come, or why it is held up. */
export function UploadState({ capture: { id, refusal } }: { capture: QueuedCapture }): ReactElement | null {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const progress = useCaptureQueueStore((queue) => queue.progress[id]);
  const delayed = useCaptureQueueStore(({ setbacks, offline }) => id in setbacks && !offline);

  function reason(code: string): string {
    const explained = EXPLAINED.find((known) => known === code);
    if (explained) return t(`refused.${explained}`);
    return code in PROBLEMS && code !== 'file_too_large'
      ? describeProblem(code as ProblemCode, language)
      : t('refused.other');
  }

  if (refusal) {
    return (
      <Text variant="caption" tone="bad">
        {reason(refusal)}
      </Text>
    );
  }
  if (progress !== undefined) return <ProgressBar value={progress} label={t('queue.progress')} />;
  return delayed ? <Text variant="caption">{t('queue.willRetry')}</Text> : null;
}
