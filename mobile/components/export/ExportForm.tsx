import type { Period } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cancelExport, startExport, useExporting } from '@/store/exporting';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { Notice } from '../ui/Notice';

/** Saves the accountant's file, of all years unless a `period` is given. With `everything`, photos and PDFs start ticked. */
export function ExportForm({ period, everything = false }: { period?: Period; everything?: boolean }): ReactElement {
  const { t } = useTranslation('reports');
  const [withFiles, setWithFiles] = useState(everything);
  const { running, failure } = useExporting();
  return (
    <View className="gap-3">
      <Checkbox
        label={t('export.withFiles')}
        hint={t('export.withFilesHint')}
        value={withFiles}
        onChange={setWithFiles}
      />
      <Notice tone="bad" message={failure} />
      <Button
        icon="download-outline"
        label={t(withFiles ? 'export.saveZip' : 'export.saveSheet')}
        busy={running !== null}
        onPress={() => void startExport({ ...period, format: withFiles ? 'zip' : 'xlsx' })}
      />
      <Notice message={running && t('export.running', { name: running.name })}>
        <Button variant="secondary" label={t('export.cancel')} onPress={cancelExport} />
      </Notice>
    </View>
  );
}
