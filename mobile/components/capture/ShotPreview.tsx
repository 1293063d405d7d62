import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { ShotSheet } from '@/utils/capture/shot';
import { FileTile } from './FileTile';

interface Props {
  sheet: ShotSheet;
  className: string;
  /** Controls go under it, so that they never hide the total. */
  children?: ReactNode;
}

/** A photo under review. It says if the photo looks hard to read. */
export function ShotPreview({ sheet: { uri, flaw, fileName }, className, children }: Props): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <View testID={flaw === undefined ? undefined : 'judged-photo'} className={`bg-black ${className}`}>
      {fileName ? (
        <FileTile name={fileName} hint={t('fileHint')} className="flex-1" />
      ) : (
        <Photo url={uri} label={t('preview')} className="flex-1" />
      )}
      {flaw ? (
        <View role="alert" className="absolute inset-x-3 top-3 flex-row items-center gap-2 rounded-xl bg-glow p-3">
          <Icon name="warning-outline" tone="onGlow" />
          <Text tone="onGlow" bold className="flex-1">
            {t(flaw)}
          </Text>
        </View>
      ) : null}
      {children}
    </View>
  );
}
