import { MAX_SHEETS } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import type { Shot } from '@/utils/capture/shot';
import { NoteSheet } from './NoteSheet';
import { OverlayButton } from './OverlayButton';

interface Props {
  session: CaptureSession;
  shot: Shot;
  /** The sheet on screen. */
  index: number;
  onShow: (index: number) => void;
}

/** What she may do with a photo before keeping it. */
export function SheetTools({ session, shot, index, onShow }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const [noting, setNoting] = useState(false);
  const total = shot.sheets.length;
  const sheet = shot.sheets[index]!;
  return (
    <View className="items-center py-1">
      {total > 1 && (
        <OverlayButton
          icon="copy-outline"
          label={t('sheetOf', { number: index + 1, total })}
          worded
          repeats
          onPress={() => onShow((index + 1) % total)}
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        {!sheet.fileName && (
          <OverlayButton icon="refresh" label={t('turn')} repeats onPress={() => session.turn(sheet)} />
        )}
        {total < MAX_SHEETS && (
          <OverlayButton icon="add" label={t('addSheet')} worded onPress={() => session.addSheet(shot)} />
        )}
        <OverlayButton
          icon="create-outline"
          label={t('note')}
          worded
          lit={Boolean(shot.details.note)}
          onPress={() => setNoting(true)}
        />
      </View>
      {noting && <NoteSheet {...{ session, shot }} onClose={() => setNoting(false)} />}
    </View>
  );
}
