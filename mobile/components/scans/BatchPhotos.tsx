import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ScanUploads } from '@/hooks/scans/useScanUploads';

const SHOWN_FAILURES = 20;

export function BatchPhotos({ uploads }: { uploads: ScanUploads }): ReactElement {
  const { t } = useTranslation('scans');
  const { total, added, failed, busy } = uploads;
  const progress = t('photos.progress', { added, total });
  return (
    <Card icon="images" title={t('photos.title')} subtitle={t('photos.hint')}>
      {total > 0 && (
        <>
          <ProgressBar value={added / total} label={progress} />
          <Text aria-live="polite">{progress}</Text>
        </>
      )}
      {failed.slice(0, SHOWN_FAILURES).map(({ id, uri, position, reason }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Photo url={uri} label={t('photos.numbered', { position })} thumbnail className="h-12 w-12 rounded-lg" />
          <Text variant="caption" tone="bad" className="flex-1">
            {t('photos.numbered', { position })}: {reason}
          </Text>
        </View>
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
      <Button label={t('photos.add')} icon="add" busy={busy} onPress={uploads.choose} />
    </Card>
  );
}
