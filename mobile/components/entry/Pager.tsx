import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props {
  of: 'sheets' | 'neighbours';
  index: number;
  count: number;
  /** Where Page Up and Page Down work it, if anywhere. */
  keys?: 'onScreen' | 'inSheet';
  onChange: (index: number) => void;
}

/** `2 / 3` between two arrows, which go round. One of one shows nothing. */
export function Pager({ of, index, count, keys, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('entry');
  const previous = (): void => onChange((index + count - 1) % count);
  const next = (): void => onChange((index + 1) % count);
  useKeys(
    { [SHORTCUTS.previous]: previous, [SHORTCUTS.next]: next },
    ({ inSheet }) => count > 1 && keys === (inSheet ? 'inSheet' : 'onScreen'),
  );
  if (count < 2) return null;
  return (
    <View className="flex-row items-center">
      <IconButton repeats icon="chevron-back" label={t(`${of}.previous`)} tabIndex={-1} onPress={previous} />
      <Text bold tabular tone="onGlow" aria-live="polite" className="rounded-full bg-glow px-2">
        {index + 1} / {count}
      </Text>
      <IconButton repeats icon="chevron-forward" label={t(`${of}.next`)} tabIndex={-1} onPress={next} />
    </View>
  );
}
