import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Tappable } from '../ui/Tappable';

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
      <IconButton repeats icon="chevron-back" label={back.label} disabled={!back.enabled} onPress={() => onStep(-1)} />
      {chooser ? (
        <Tappable
          role="button"
          aria-label={`${chooser.label}: ${text}`}
          onPress={() => chooser.open()}
          className="min-h-12 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          {words}
          <Icon name="caret-down" size={14} />
        </Tappable>
      ) : (
        words
      )}
      <IconButton
        repeats
        icon="chevron-forward"
        label={forward.label}
        disabled={!forward.enabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
