import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format/format';

interface Props {
  title: string;
  at: string | null;
  /** Who did it, or whom it went to. */
  who?: string | null;
  note?: string | null;
  children?: ReactNode;
}

export function HistoryEntry({ title, at, who, note, children }: Props): ReactElement {
  return (
    <View className="border-l-2 border-ink/20 pl-3">
      <Text>{title}</Text>
      <Text variant="caption">{[at && formatDateTime(at), who].filter(Boolean).join(' · ')}</Text>
      {note ? (
        <Text variant="caption" selectable>
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
