import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { CaptureSession, Shot } from '@/hooks/capture/useCaptureSession';

/** Keep lies under the thumb that has just pressed the shutter. */
export function KeepBar({ session, shot }: { session: CaptureSession; shot: Shot }): ReactElement {
  const { t } = useTranslation('capture');
  const fitting = session.pending.slice(0, session.limit - session.kept.length);
  return (
    <View className="min-h-20 flex-row items-center gap-2">
      <Button
        label={t(session.pending.length > 1 ? 'skip' : 'retake')}
        variant="secondary"
        onPress={() => session.drop(shot)}
        className="min-h-16 min-w-[32%]"
      />
      <Button label={t('keep')} icon="checkmark" onPress={() => session.keep([shot])} className="min-h-16 flex-1" />
      {fitting.length > 1 && (
        <Button
          label={t('keepAll', { number: fitting.length })}
          variant="secondary"
          onPress={() => session.keep(fitting)}
          className="min-h-16 basis-[28%]"
        />
      )}
    </View>
  );
}
