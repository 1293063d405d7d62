import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  count: number;
  open: boolean;
  onToggle: () => void;
  /** Text or a tag for the far side, such as the group's total. */
  trailing?: ReactNode;
}

export function GroupHeader({ title, count, open, onToggle, trailing }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={() => onToggle()}
      className="min-h-12 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={20} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full flex-row items-center gap-2">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          <View className="min-w-6 items-center rounded-full bg-brand px-2">
            <Text variant="caption" tone="onBrand" bold tabular>
              {count}
            </Text>
          </View>
        </View>
        <View className="grow items-end">{trailing}</View>
      </View>
    </Pressable>
  );
}
