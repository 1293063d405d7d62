import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';
import type { Shot } from '@/utils/capture/shot';
import { CameraStage } from './CameraStage';
import { ShotStrip } from './ShotStrip';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useCaptureSession();
  const focused = useIsFocused();
  const viewingPhoto = useRef(false);

  // Leaving ends the round, unless it is to look at one of its photos.
  const onFocusChange = useEffectEvent(() => {
    if (focused) viewingPhoto.current = false;
    else if (!viewingPhoto.current) session.restart();
  });
  useEffect(() => onFocusChange(), [focused]);

  function open({ receiptId }: Shot): void {
    viewingPhoto.current = true;
    router.push(`/receipt/${receiptId}`);
  }

  function finish(): void {
    // Filters that she left on could hide what she has just photographed.
    router.navigate({ pathname: '/receipts', params: { round: session.kept[0]?.key } });
  }

  return (
    <Screen tab title={t('tabs.capture')} scroll={false}>
      <CameraStage session={session}>
        <ShotStrip session={session} onOpen={open} onDone={finish} />
      </CameraStage>
    </Screen>
  );
}
