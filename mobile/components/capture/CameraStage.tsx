import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import { useAskBeforeUnload } from '@/hooks/ui/useAskBeforeUnload';
import { useBackStep } from '@/hooks/ui/useBackStep';
import type { PickSource } from '@/utils/device/pickReceiptFiles';
import { CameraTools } from './CameraTools';
import { CaptureNotices } from './CaptureNotices';
import { FrameGuide } from './FrameGuide';
import { KeepBar } from './KeepBar';
import { NoCamera } from './NoCamera';
import { PickReview } from './PickReview';
import { SheetTools } from './SheetTools';
import { ShotDetails } from './ShotDetails';
import { ShotPreview } from './ShotPreview';
import { ShutterBar } from './ShutterBar';
import { Viewfinder, type Camera, type CameraState } from './Viewfinder';

interface Props {
  session: CaptureSession;
  /** The row between the picture and the shutter. A photo's details take its place while one is on screen. */
  children: ReactNode;
}

/** The camera and its controls. It runs on behind a photo under review, so that it is ready the moment she keeps it. */
export function CameraStage({ session, children }: Props): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const focused = useIsFocused();
  const camera = useRef<Camera>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  const { adding, pending, kept, limit, reading } = session;
  useBackStep(adding && session.stopAdding);
  useAskBeforeUnload(pending.length > 0);

  // The sheet on screen is the one that she last added or paged to.
  const [shown, show] = useState(adding);
  if (adding && adding !== shown) show(adding);
  const shot = adding || reading ? undefined : pending[0];
  const index = shot && shown?.key === shot.key ? Math.min(shown.at, shot.sheets.length - 1) : 0;
  const sheet = shot?.sheets[index];

  const full = limit > 1 && kept.length >= limit && pending.length === 0;
  const blocked = state === 'denied' || state === 'declined' || state === 'missing';
  const pick = (source: PickSource): void => void session.pick(source);

  function cover(): ReactNode {
    if (shot && sheet) {
      return (
        <ShotPreview sheet={sheet} className="absolute inset-0">
          <SheetTools {...{ session, shot, index }} onShow={(at) => show({ key: shot.key, at })} />
        </ShotPreview>
      );
    }
    if (full || reading) {
      return (
        <ScrollView className="absolute inset-0 bg-card" contentContainerClassName="grow">
          {full ? <EmptyState icon="checkmark-done" message={t('full', { number: kept.length })} /> : <Spinner />}
        </ScrollView>
      );
    }
    if (blocked) return <NoCamera state={state} onRetry={() => setAttempt(attempt + 1)} onPick={pick} />;
    return (
      <View className="absolute inset-0">
        {state === 'starting' ? <Spinner /> : <FrameGuide />}
        <CameraTools zoomed={zoomed} onZoom={setZoomed} onFiles={() => pick('files')} />
      </View>
    );
  }

  function row(): ReactNode {
    if (shot) {
      const { key, details, ownDate } = shot;
      return (
        <ShotDetails key={key} {...{ details, ownDate }} onChange={(fields) => session.describe([shot], fields)} />
      );
    }
    if (!adding) return children;
    return (
      <>
        <Text bold aria-live="polite" className="flex-1">
          {t('shootSheet', { number: adding.at + 1 })}
        </Text>
        <Button label={t('common:cancel')} variant="secondary" disabled={reading} onPress={session.stopAdding} />
      </>
    );
  }

  function controls(): ReactNode {
    if (shot && sheet) {
      return (
        <KeepBar sheet={sheet} onRetake={() => session.retake(shot, sheet)} onKeep={() => void session.keep([shot])} />
      );
    }
    if (full) {
      return (
        <View className="min-h-20 justify-center">
          <Button label={t('anotherTen')} icon="camera" onPress={session.restart} className="min-h-16" />
        </View>
      );
    }
    return blocked ? null : (
      <ShutterBar
        // A camera that is closed in mid-shot never answers, so the shutter that waits for it goes too.
        key={String(focused)}
        camera={reading ? 'starting' : state}
        torch={torch}
        onTorch={setTorch}
        onShoot={() => session.shoot(() => camera.current!.take())}
        onLibrary={() => pick('library')}
      />
    );
  }

  if (pending.length > 1 && !reading) return <PickReview session={session} />;
  return (
    <View className="flex-1 gap-2 px-4 pb-2">
      <View className="flex-1 overflow-hidden rounded-2xl bg-card">
        {focused && (
          <Viewfinder
            key={attempt}
            ref={camera}
            torch={torch && state === 'ready'}
            zoomed={zoomed}
            onState={setState}
          />
        )}
        {cover()}
      </View>
      <CaptureNotices session={session} />
      <View className="min-h-14 flex-row items-center gap-2">{row()}</View>
      {controls()}
    </View>
  );
}
