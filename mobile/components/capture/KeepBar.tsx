import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { ShotSheet } from '@/utils/capture/shot';

interface Props {
  sheet: ShotSheet;
  onRetake: () => void;
  onKeep: () => void;
}

/** Keep lies under the thumb that has just pressed the shutter. */
export function KeepBar({ sheet, onRetake, onKeep }: Props): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <View className="min-h-20 flex-row items-center gap-2">
      <Button
        label={t(sheet.fileName ? 'skip' : 'retake')}
        variant="secondary"
        onPress={onRetake}
        className="min-h-16 min-w-[32%]"
      />
      <Button label={t('keep')} icon="checkmark" onPress={onKeep} className="min-h-16 flex-1" />
    </View>
  );
}
