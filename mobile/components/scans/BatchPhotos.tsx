import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ScanUploads } from '@/hooks/scans/useScanUploads';
import { FILES_ARE_APART } from '@/utils/device/pickPhotos';
import { CutOffFiles } from './CutOffFiles';

const SHOWN_FAILURES = 20;

export function BatchPhotos({ uploads }: { uploads: ScanUploads }): ReactElement {
  const { t } = useTranslation(['scans', 'capture']);
  const { total, added, repeated, failed, busy } = uploads;
  const progress = t('photos.progress', { added, total });
  return (
    <Card icon="images" title={t('photos.title')} subtitle={t('photos.hint')}>
      <CutOffFiles files={uploads.cutOff} onForget={uploads.forgetCutOff} />
      {total > 0 && (
        <>
          <ProgressBar value={added / total} label={progress} />
          <Text aria-live="polite">{progress}</Text>
        </>
      )}
      {repeated > 0 && <Text variant="caption">{t('photos.repeated', { number: repeated })}</Text>}
      {failed.slice(0, SHOWN_FAILURES).map(({ key, reason }) => (
        <Text key={key} variant="caption" tone="bad">
          {reason}
        </Text>
      ))}
      {failed.length > 0 && !busy && (
        <>
          <Button
            label={t('photos.retry', { number: failed.length })}
            variant="secondary"
            icon="refresh"
            onPress={uploads.retry}
          />
          <Button label={t('photos.skip')} variant="quiet" onPress={uploads.forgetFailed} />
        </>
      )}
      <Button label={t('photos.add')} icon="add" busy={busy} onPress={() => uploads.choose('library')} />
      {FILES_ARE_APART && (
        <Button label={t('capture:files')} variant="quiet" disabled={busy} onPress={() => uploads.choose('files')} />
      )}
    </Card>
  );
}
