import { splitLinks } from '@flower/domain/links';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/toast';
import { MessageLink } from './MessageLink';
import { MessagePhoto } from './MessagePhoto';

interface Props {
  body: string;
  photoUrl: string | null | undefined;
  /** From the reader's own side. */
  mine: boolean;
  /** What goes under it: the time, or what became of it. */
  children: ReactNode;
}

export function MessageBubble({ body, photoUrl, mine, children }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const parts = useMemo(() => splitLinks(body), [body]);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(body).catch(() => false);
    showToast(t(copied ? 'copied' : 'copyFailed'), copied ? 'good' : 'bad');
  }

  return (
    <View testID="message" className={`gap-1 px-4 py-1.5 ${mine ? 'items-end' : 'items-start'}`}>
      {photoUrl ? <MessagePhoto url={photoUrl} /> : null}
      {body ? (
        <View
          className={`items-end ${Platform.OS === 'web' ? 'max-w-full' : 'max-w-[85%]'} ${mine ? 'flex-row-reverse' : 'flex-row'}`}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onLongPress={copy}
            className={`min-h-12 max-w-xl shrink justify-center rounded-2xl px-3.5 py-2.5 active:opacity-80 ${mine ? 'rounded-br-md bg-brand' : 'rounded-bl-md border border-ink/15 bg-card'}`}
          >
            <Text
              tone={mine ? 'onBrand' : 'ink'}
              accessibilityActions={[{ name: 'longpress', label: t('copy') }]}
              onAccessibilityAction={copy}
            >
              {parts.map(({ text, href }, index) =>
                href ? (
                  <MessageLink
                    key={index}
                    text={text}
                    href={href}
                    tone={mine ? 'onBrand' : 'link'}
                    onLongPress={copy}
                  />
                ) : (
                  text
                ),
              )}
            </Text>
          </Pressable>
          {Platform.OS === 'web' && (
            <IconButton icon="copy-outline" label={t('copy')} onPress={copy} className="opacity-70" />
          )}
        </View>
      ) : null}
      {children}
    </View>
  );
}
