import type { ReceiptChangeRecord } from '@flower/domain/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeChanges } from '@/utils/entry/describeChanges';
import { formatDateTime } from '@/utils/format/format';

export function ChangeCard({ change }: { change: ReceiptChangeRecord }): ReactElement {
  const { t } = useTranslation('entry');
  return (
    <Card
      icon="create-outline"
      title={`${t(`history.actions.${change.action}`)} · ${formatDateTime(change.at)}`}
      subtitle={change.actorEmail}
    >
      <View className="gap-1">
        {describeChanges(change.changes, t).map((sentence, index) => (
          <Text key={index} variant="caption" selectable>
            {sentence}
          </Text>
        ))}
      </View>
    </Card>
  );
}
