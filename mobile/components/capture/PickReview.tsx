import { MAX_SHEETS } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import { CaptureNotices } from './CaptureNotices';
import { PickedCard } from './PickedCard';
import { ShotDetails } from './ShotDetails';

/** Several picked photos on one screen. What is set at the top goes on each of them. */
export function PickReview({ session }: { session: CaptureSession }): ReactElement {
  const { t } = useTranslation('capture');
  const { pending } = session;
  const { purchaseDate, wholesalerId, wholesalerName } = pending[0]!.details;
  const all = pending.map(({ details }) => details);
  const shared = {
    ...(all.every((one) => one.purchaseDate === purchaseDate) && { purchaseDate }),
    ...(all.every((one) => one.wholesalerId === wholesalerId && one.wholesalerName === wholesalerName) && {
      wholesalerId,
      wholesalerName,
    }),
  };
  return (
    <View className="flex-1 gap-2 px-4 pb-2">
      <CaptureNotices session={session} />
      <ScrollView className="flex-1" contentContainerClassName="gap-3 pb-2" keyboardShouldPersistTaps="handled">
        <View role="group" aria-label={t('forAll')} className="gap-1">
          <Text variant="caption" bold>
            {t('forAll')}
          </Text>
          <ShotDetails details={shared} onChange={(fields) => session.describe(pending, fields)} />
        </View>
        {pending.map((shot, index) => (
          <PickedCard key={shot.key} {...{ session, shot }} number={index + 1} />
        ))}
        {pending.length <= MAX_SHEETS && (
          <Button label={t('join')} variant="quiet" icon="copy-outline" onPress={() => session.join(pending)} />
        )}
      </ScrollView>
      <Button
        label={t('keepAll', { number: pending.length })}
        icon="checkmark"
        onPress={() => session.keep(pending)}
        className="min-h-16"
      />
    </View>
  );
}
