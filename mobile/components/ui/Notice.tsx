import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { STATUS_LOOKS, type StatusTone } from './statusLooks';
import { Text } from './Text';

interface Props {
  /** With no message, nothing shows. */
  message: string | null | undefined;
  tone?: StatusTone;
  /** A button or two below the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', children }: Props): ReactElement | null {
  if (!message) return null;
  const look = STATUS_LOOKS[tone];
  const onGlow = look.tone === 'onGlow';
  const ink = onGlow ? 'ink' : look.tone;
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className={`gap-2 rounded-xl border p-3 ${onGlow ? 'border-glow bg-glow/15' : look.box}`}
    >
      <View className="flex-row gap-2">
        <Icon name={look.icon} tone={ink} />
        <Text tone={ink} className="min-w-0 flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
