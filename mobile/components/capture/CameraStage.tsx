import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import { FrameGuide } from './FrameGuide';
import { KeepBar } from './KeepBar';
import { NoCamera } from './NoCamera';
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
  const { t } = useTranslation('capture');
  const focused = useIsFocused();
  const camera = useRef<Camera>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const full = session.limit > 1 && session.kept.length >= session.limit;
  const shot = full ? undefined : session.pending[0];
  const blocked = state === 'denied' || state === 'missing';

  function cover(): ReactNode {
    if (shot) return <ShotPreview shot={shot} />;
    if (full || session.reading) {
      return (
        <ScrollView className="absolute inset-0 bg-card" contentContainerClassName="grow">
          {full ? <EmptyState icon="checkmark-done" message={t('full', { number: session.limit })} /> : <Spinner />}
        </ScrollView>
      );
    }
    if (state === 'starting')
      return (
        <View className="absolute inset-0">
          <Spinner />
        </View>
      );
    if (!blocked) return <FrameGuide />;
    const retry = (): void => setAttempt(attempt + 1);
    return <NoCamera denied={state === 'denied'} onRetry={retry} onLibrary={session.pickFromLibrary} />;
  }

  function controls(): ReactNode {
    if (shot) return <KeepBar session={session} shot={shot} />;
    if (full) {
      return (
        <View className="min-h-20 justify-center">
          <Button label={t('anotherTen')} icon="camera" onPress={session.restart} className="min-h-16" />
        </View>
      );
    }
    return blocked ? null : (
      <ShutterBar
        camera={session.reading ? 'starting' : state}
        torch={torch}
        onTorch={setTorch}
        onShoot={() => session.shoot(() => camera.current!.take())}
        onLibrary={session.pickFromLibrary}
      />
    );
  }

  return (
    <View className="flex-1 gap-2 px-4 pb-2">
      <View className="flex-1 overflow-hidden rounded-2xl bg-card">
        {focused && <Viewfinder key={attempt} ref={camera} torch={torch && state === 'ready'} onState={setState} />}
        {cover()}
      </View>
      <Notice tone="bad" message={session.error} />
      <View className="min-h-14 flex-row items-center gap-2">
        {shot ? (
          <ShotDetails key={shot.key} details={shot.details} onChange={(fields) => session.describe(shot, fields)} />
        ) : (
          children
        )}
      </View>
      {controls()}
    </View>
  );
}
