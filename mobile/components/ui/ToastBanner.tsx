import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/store/toast';
import { SOFT_SHADOW } from '@/utils/ui/palette';
import { Icon } from './Icon';
import { STATUS_LOOKS } from './statusLooks';
import { Text } from './Text';

export function ToastBanner(): ReactElement {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" className="absolute inset-x-4 items-center" style={{ top: top + 60, pointerEvents: 'none' }}>
      {toast && (
        <View
          className={`max-w-full flex-row items-center gap-2 rounded-2xl px-4 py-3 ${toast.tone === 'bad' ? 'bg-bad' : 'bg-ink'}`}
          style={SOFT_SHADOW}
        >
          <Icon name={STATUS_LOOKS[toast.tone].icon} tone="page" />
          <Text tone="page" className="min-w-0 shrink">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}
