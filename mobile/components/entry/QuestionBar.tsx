import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useKeys } from '@/hooks/ui/useKeys';
import type { Question } from '@/utils/entry/question';

interface Props extends Question {
  /** Something has gone wrong, or a save has stopped here. */
  bad?: boolean;
}

/** A sentence with its answers beside it, low enough to leave the lines in sight on a small laptop. */
export function QuestionBar({ message, answers, bad }: Props): ReactElement {
  const hasKeyboard = useHasKeyboard();
  useKeys(Object.fromEntries(answers.flatMap(({ keys, give }) => (keys ? [[keys, give]] : []))));
  const tone = bad ? 'bad' : 'ink';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-2 rounded-xl border px-2 py-1.5 ${bad ? 'border-bad' : 'border-glow bg-glow/15'}`}
    >
      <View role={bad ? 'alert' : 'status'} className="min-w-64 flex-1 flex-row items-center gap-2">
        <Icon name={bad ? 'alert-circle-outline' : 'warning-outline'} tone={tone} />
        <Text variant="caption" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      <View className="shrink flex-row flex-wrap justify-end gap-2">
        {answers.map(({ label, keys, danger, give }) => (
          <View key={label}>
            <Button variant={danger ? 'danger' : 'secondary'} label={label} className="!px-2.5" onPress={give} />
            {hasKeyboard && keys ? (
              <Text variant="tiny" bold className="pointer-events-none absolute -top-1.5 right-2 rounded bg-page px-1">
                {keys}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </View>
  );
}
