import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';

interface Props {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** How long it has waited. */
  waited: string;
  /** Why it is back for a second look. */
  reason?: string;
  note?: string;
  onPress: () => void;
}

export function QueueCard({ picture, title, subtitle, waited, reason, note, onPress }: Props): ReactElement {
  return (
    <Card testID="queue-row" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        {picture}
        <View className="flex-1 gap-0.5">
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <StatusTag tone="waiting" icon="time-outline" label={waited} />
      </View>
      {reason ? (
        <View className="flex-row gap-2">
          <Icon name="flag-outline" />
          <Text numberOfLines={2} className="flex-1">
            {reason}
          </Text>
        </View>
      ) : null}
      {note ? <StatusTag tone="info" icon="person-outline" label={note} /> : null}
    </Card>
  );
}
