import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Step {
  label: string;
  enabled: boolean;
}

interface Props {
  text: string;
  back: Step;
  forward: Step;
  onStep: (direction: -1 | 1) => void;
  /** Makes the text a button. */
  chooser?: { label: string; open: () => void };
}

export function Stepper({ text, back, forward, onStep, chooser }: Props): ReactElement {
  const words = (
    <Text bold aria-live="polite" className="shrink text-center">
      {text}
    </Text>
  );
  return (
    <View className="flex-row items-center justify-between rounded-xl bg-card">
      <IconButton icon="chevron-back" label={back.label} disabled={!back.enabled} onPress={() => onStep(-1)} />
      {chooser ? (
        <Pressable
          role="button"
          aria-label={`${chooser.label}: ${text}`}
          onPress={() => chooser.open()}
          className="min-h-12 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          {words}
          <Icon name="caret-down" size={14} />
        </Pressable>
      ) : (
        words
      )}
      <IconButton icon="chevron-forward" label={forward.label} disabled={!forward.enabled} onPress={() => onStep(1)} />
    </View>
  );
}
