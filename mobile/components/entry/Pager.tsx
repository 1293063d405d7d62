import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: number) => void;
}

/** `2 / 3` between two arrows. Its parent has keys for them. */
export function Pager({ index, count, previousLabel, nextLabel, onStep }: Props): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton repeats icon="chevron-back" label={previousLabel} tabIndex={-1} onPress={() => onStep(-1)} />
      <Text bold tabular aria-live="polite">
        {index + 1} / {count}
      </Text>
      <IconButton repeats icon="chevron-forward" label={nextLabel} tabIndex={-1} onPress={() => onStep(1)} />
    </View>
  );
}
