import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import type { Shot } from '@/utils/capture/shot';
import { NoteSheet } from './NoteSheet';
import { ShotDetails } from './ShotDetails';
import { ShotPreview } from './ShotPreview';
import { ShotThumbnail } from './ShotThumbnail';

interface Props {
  session: CaptureSession;
  shot: Shot;
  number: number;
}

export function PickedCard({ session, shot, number }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const [open, setOpen] = useState<'photo' | 'note'>();
  const { details, ownDate } = shot;
  const sheet = shot.sheets[0]!;
  const caption = [sheet.fileName, details.note].filter(Boolean).join(' · ');
  const close = (): void => setOpen(undefined);
  return (
    <Card testID="picked-photo">
      <View className="flex-row items-center gap-3">
        <ShotThumbnail {...{ shot, number }} onPress={() => setOpen('photo')} className="h-24 w-20 rounded-xl" />
        <View className="flex-1 gap-1">
          {caption ? (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
          <ShotDetails compact {...{ details, ownDate }} onChange={(fields) => session.describe([shot], fields)} />
          <View className="flex-row">
            {!sheet.fileName && (
              <IconButton icon="refresh" label={t('turn')} repeats onPress={() => session.turn(sheet)} />
            )}
            <IconButton icon="create-outline" label={t('note')} onPress={() => setOpen('note')} />
            <IconButton icon="trash-outline" label={t('skip')} onPress={() => session.drop(shot)} className="ml-auto" />
          </View>
        </View>
      </View>
      {open === 'note' && <NoteSheet {...{ session, shot }} onClose={close} />}
      <Sheet visible={open === 'photo'} title={t('keptPhoto', { number })} scroll={false} onClose={close}>
        <ShotPreview sheet={sheet} className="flex-1" />
      </Sheet>
    </Card>
  );
}
