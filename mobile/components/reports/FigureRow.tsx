import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tappable } from '../ui/Tappable';

interface Props {
  label: string;
  /** Small print after the label, such as the market that tells namesakes apart. */
  detail?: string;
  value: string | ReactElement;
  /** Small print under the label. */
  hint?: string;
  /** Goes under the value. */
  aside?: ReactNode;
  /** Goes before the label: a rank, an icon or a swatch. */
  lead?: ReactNode;
  /** Goes under both, such as a bar. */
  children?: ReactNode;
  testID?: string;
  onPress: () => void;
}

const SPREAD = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** A line of a summary card that opens what is behind its figure. A figure too wide for its line moves down whole. */
export function FigureRow({ label, detail, value, hint, aside, lead, children, testID, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      testID={testID}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 border-t border-ink/10 py-2.5 active:opacity-60"
    >
      {lead}
      <View className="flex-1 gap-1">
        <View className={SPREAD}>
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
            <Text numberOfLines={2} className="max-w-full">
              {label}
            </Text>
            {detail ? (
              <Text variant="caption" numberOfLines={1} className="max-w-full">
                {detail}
              </Text>
            ) : null}
          </View>
          <View className="ml-auto">
            {typeof value === 'string' ? (
              <Text bold tabular>
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        </View>
        {children}
        {hint || aside ? (
          <View className={SPREAD}>
            <Text variant="caption" tabular className="max-w-full">
              {hint}
            </Text>
            <View className="ml-auto">{aside}</View>
          </View>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}
