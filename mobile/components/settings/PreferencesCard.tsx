import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/locales/wording';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { chooseSaveFolder } from '@/store/files';

/** Android names a folder like `content://…/tree/primary%3ADocuments%2FTax`. */
const folderName = (uri: string): string => decodeURIComponent(uri).replace(/^.*:|\/$/g, '');

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, theme, saveFolder } = usePreferences();
  const languages = (['system', 'ko', 'en'] as const).map((value) => ({
    value,
    label: value === 'system' ? t('app.system') : LANGUAGE_NAMES[value],
  }));
  const themes = (['system', 'light', 'dark'] as const).map((value) => ({ value, label: t(`app.${value}`) }));

  return (
    <Card icon="options-outline" title={t('app.title')}>
      <Field label={t('app.language')}>
        <Segmented
          label={t('app.language')}
          options={languages}
          value={language}
          onChange={(chosen) => usePreferences.setState({ language: chosen })}
        />
      </Field>
      <Field label={t('app.theme')}>
        <Segmented
          label={t('app.theme')}
          options={themes}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Field>
      {Platform.OS === 'android' ? (
        <PickerField
          label={t('app.saveFolder')}
          icon="folder-open-outline"
          text={saveFolder ? folderName(saveFolder) : t('app.askFirst')}
          onPress={() => chooseSaveFolder().catch((error: unknown) => showToast(errorMessage(error), 'bad'))}
        />
      ) : (
        <Field label={t('app.saveFolder')}>
          <Text>{t(Platform.OS === 'ios' ? 'app.bySheet' : 'app.byBrowser')}</Text>
        </Field>
      )}
    </Card>
  );
}
