import type { Lookalike } from '@flower/domain/duplicates';
import type { EntryTask } from '@flower/domain/queue';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '@/components/ui/StatusTag';
import { ZoomablePhoto, type PhotoControls } from '@/components/ui/ZoomablePhoto';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useKeys } from '@/hooks/ui/useKeys';
import { EntryNotices } from './EntryNotices';
import { ShortcutLegend } from './ShortcutLegend';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

const Slide = memo(function Slide({ url, waiting }: { url: string; waiting: boolean }) {
  const { t } = useTranslation('entry');
  const photo = useRef<PhotoControls>(null);
  const zoomIn = (): void => photo.current?.zoomIn();
  const zoomOut = (): void => photo.current?.zoomOut();
  useKeys(
    {
      'Alt+Equal': zoomIn,
      'Alt+Shift+Equal': zoomIn,
      'Alt+Add': zoomIn,
      'Alt+Minus': zoomOut,
      'Alt+Subtract': zoomOut,
      'Alt+ArrowLeft': () => photo.current?.pan(-1, 0),
      'Alt+ArrowRight': () => photo.current?.pan(1, 0),
      'Alt+ArrowUp': () => photo.current?.pan(0, -1),
      'Alt+ArrowDown': () => photo.current?.pan(0, 1),
      [SHORTCUTS.rotate]: () => photo.current?.rotate(),
      [SHORTCUTS.fit]: () => photo.current?.reset(),
    },
    ({ inSheet }) => !waiting && !inSheet,
  );
  return (
    <View
      testID={waiting ? 'photo-ahead' : 'photo-open'}
      aria-hidden={waiting}
      className="absolute inset-0"
      style={waiting ? { opacity: 0, pointerEvents: 'none' } : { zIndex: 1 }}
    >
      <ZoomablePhoto ref={photo} url={url} label={t('photo')} tabbable={false} className="flex-1" />
    </View>
  );
});

interface Props {
  task: EntryTask;
  /** Loaded and laid out unseen, so that showing it takes no more than a repaint. */
  nextUrl: string | undefined;
  /** A probable duplicate, shown alongside. */
  other: Lookalike | undefined;
}

export function PhotoPane({ task, nextUrl, other }: Props): ReactElement {
  const url = task.receipt.photoUrl;
  const { t } = useTranslation('entry');
  const wide = useIsWide();
  const hasKeyboard = useHasKeyboard();
  return (
    <View className={`flex-1 gap-2 ${wide ? 'pb-4 pl-4 pt-2' : 'px-4 pb-1'}`}>
      <EntryNotices task={task} />
      <View className="flex-1 flex-row gap-2">
        <View className="flex-1">
          {[...new Set([url, nextUrl ?? url])].map((each) => (
            <Slide key={each} url={each} waiting={each !== url} />
          ))}
        </View>
        {other && (
          <View className="flex-1 gap-1">
            <StatusTag tone="warning" icon="copy-outline" label={t('duplicate.other')} />
            <ZoomablePhoto url={other.photoUrl} label={t('duplicate.other')} tabbable={false} className="flex-1" />
          </View>
        )}
      </View>
      {hasKeyboard && <ShortcutLegend />}
    </View>
  );
}
