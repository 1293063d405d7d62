import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { MessageLinkProps } from './MessageLink';

/** A real anchor that opens a new tab: expo-linking would leave the app for the address. */
export function MessageLink({ text, href, tone }: MessageLinkProps): ReactElement {
  const anchor = { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return (
    <Text role="link" tone={tone} className="underline" {...anchor}>
      {text}
    </Text>
  );
}
