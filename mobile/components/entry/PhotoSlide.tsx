import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomablePhoto, type PhotoControls } from '@/components/ui/ZoomablePhoto';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props extends Pick<ComponentProps<typeof ZoomablePhoto>, 'url' | 'turns' | 'onTurn' | 'spot' | 'actions'> {
  /** All but the open one are loaded and laid out unseen, so that showing one takes no more than a repaint. */
  place: 'open' | 'next-sheet' | 'ahead';
}

export function PhotoSlide({ place, ...shown }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const waiting = place !== 'open';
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
      testID={`photo-${place}`}
      aria-hidden={waiting}
      className="absolute inset-0"
      style={waiting ? { opacity: 0, pointerEvents: 'none' } : { zIndex: 1 }}
    >
      <ZoomablePhoto ref={photo} {...shown} label={t('photo')} tabbable={false} className="flex-1" />
    </View>
  );
}
