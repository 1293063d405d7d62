import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import type { Shot } from '@/utils/capture/shot';
import { ShotThumbnail } from './ShotThumbnail';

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
          <ShotThumbnail
            key={shot.key}
            shot={shot}
            number={index + 1}
            onPress={() => onOpen(shot)}
            className="h-12 w-12 rounded-lg"
          />
        ))}
      </ScrollView>
      <Text bold tabular aria-live="polite">
        {`${kept.length}/${Math.max(limit, kept.length)}`}
      </Text>
      <Button label={t('common:done')} variant="secondary" onPress={onDone} />
    </>
  );
}
