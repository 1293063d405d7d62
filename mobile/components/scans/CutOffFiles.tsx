import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { OwedFile } from '@/store/scanTrail';

export function CutOffFiles({ files, onForget }: { files: OwedFile[]; onForget: () => void }): ReactElement | null {
  const { t } = useTranslation('scans');
  if (files.length === 0) return null;

  return (
    <Notice tone="warning" message={t('photos.cutOff')}>
      <Text variant="caption" selectable>
        {files.map(({ name }) => name).join('\n')}
      </Text>
      <Button label={t('photos.dismiss')} variant="secondary" onPress={onForget} />
    </Notice>
  );
}
