import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { Tappable } from '@/components/ui/Tappable';

export function MessagePhoto({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable role="button" aria-label={t('openPhoto')} onPress={() => setOpen(true)} className="active:opacity-70">
        <Photo url={url} label={t('photo')} thumbnail className="h-40 w-40 rounded-2xl" />
      </Tappable>
      <Sheet visible={open} title={t('photo')} scroll={false} onClose={() => setOpen(false)}>
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView>
          <ZoomablePhoto url={url} label={t('photo')} className="mx-4 mb-4 flex-1" />
        </GestureHandlerRootView>
      </Sheet>
    </>
  );
}
