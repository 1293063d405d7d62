import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type Tone } from '@/components/ui/Text';
import { showToast } from '@/store/toast';

export interface MessageLinkProps {
  text: string;
  href: string;
  tone: Tone;
  /** A link takes the touch from its bubble, so it repeats the bubble's long press. */
  onLongPress: () => void;
}

export function MessageLink({ text, href, tone, onLongPress }: MessageLinkProps): ReactElement {
  const { t } = useTranslation('chat');
  const open = (): void => void openURL(href).catch(() => showToast(t('linkFailed'), 'bad'));
  return (
    <Text role="link" tone={tone} className="underline" onPress={open} onLongPress={onLongPress}>
      {text}
    </Text>
  );
}
