import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { CaptureSession, Shot } from '@/hooks/capture/useCaptureSession';
import { Tappable } from '@/components/ui/Tappable';

interface Props {
  session: CaptureSession;
  onOpen: (shot: Shot) => void;
  onDone: () => void;
}

/** The photos kept so far in this round. */
export function ShotStrip({ session: { kept, limit }, onOpen, onDone }: Props): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const strip = useRef<ScrollView>(null);
  if (kept.length === 0) {
    return (
      <Text variant="caption" className="flex-1 text-center">
        {t('upTo', { number: limit })}
      </Text>
    );
  }
  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
        contentContainerClassName="items-center gap-2"
      >
        {kept.map((shot, index) => (
          <Tappable
            key={shot.key}
            role="button"
            aria-label={[t('keptPhoto', { number: index + 1 }), shot.flaw && t(shot.flaw)].filter(Boolean).join('. ')}
            onPress={() => onOpen(shot)}
            className="active:opacity-60"
          >
            <Photo url={shot.uri} label="" thumbnail className="h-12 w-12 rounded-lg" />
            {shot.flaw ? (
              <View className="absolute bottom-0 right-0 rounded-md bg-glow p-0.5">
                <Icon name="warning-outline" size={16} tone="onGlow" />
              </View>
            ) : null}
          </Tappable>
        ))}
      </ScrollView>
      <Text bold tabular aria-live="polite">
        {`${kept.length}/${limit}`}
      </Text>
      <Button label={t('common:done')} variant="secondary" onPress={onDone} />
    </>
  );
}
