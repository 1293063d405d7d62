import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const CORNERS = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

export function FrameGuide(): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <View testID="frame-guide" className="absolute inset-5 items-center" style={{ pointerEvents: 'none' }}>
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute h-10 w-10 border-glow ${corner}`} />
      ))}
      <View className="mx-4 mt-3 rounded-2xl bg-black/70 px-3 py-1">
        <Text variant="caption" tone="white" className="text-center">
          {t('guide')}
        </Text>
      </View>
    </View>
  );
}
