import { SHOP_PRESET_REASONS, SHOP_PRESETS } from '@flower/domain/rejections';
import type { Shop, ShopReview } from '@flower/domain/shops';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { KeyHint } from '@/components/ui/KeyHint';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useKeys } from '@/hooks/ui/useKeys';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useShopReview } from '@/hooks/queue/useShops';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';

export function ShopVerdict({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('queue');
  const language = useLanguage();
  const review = useShopReview(shop.id);
  const [rejecting, setRejecting] = useState(false);
  const verified = shop.status === 'verified';
  const [note, setNote] = useState('');

  async function decide(verdict: ShopReview): Promise<void> {
    await review.mutateAsync({ ...verdict, version: shop.version });
    showToast(t(`review.done.${verdict.status}`, { shop: shop.name }));
    goBack();
  }

  // A failure shows above the buttons, as the mutation's error.
  const verify = (): void => void decide({ status: 'verified' }).catch(() => undefined);
  useKeys(review.isPending ? {} : { 'Ctrl+Enter': verified ? undefined : verify, 'Alt+X': () => setRejecting(true) });

  return (
    <>
      <Notice tone="bad" message={review.error && !rejecting ? errorMessage(review.error) : undefined} />
      <View className="flex-row gap-2">
        <Button variant="danger" label={t('review.reject')} className="grow" onPress={() => setRejecting(true)} />
        {!verified && (
          <Button
            icon="checkmark"
            label={t('review.verify')}
            className="grow-[3]"
            busy={review.isPending}
            onPress={verify}
          />
        )}
      </View>
      <KeyHint keys={t(verified ? 'review.rejectKey' : 'review.keys')} />
      <ConfirmSheet
        danger
        visible={rejecting}
        title={t('review.rejectTitle')}
        message={verified ? t('review.rejectVerified') : undefined}
        confirmLabel={t('review.rejectConfirm')}
        disabled={!note.trim()}
        onConfirm={() => decide({ status: 'rejected', rejectNote: note })}
        onClose={() => setRejecting(false)}
      >
        <Chips<string>
          label={t('review.quick')}
          options={SHOP_PRESETS.map((reason) => ({
            value: SHOP_PRESET_REASONS[reason][language],
            label: t(`review.short.${reason}`),
          }))}
          value={note}
          onChange={setNote}
        />
        <TextField
          multiline
          numberOfLines={3}
          maxLength={500}
          label={t('review.note')}
          value={note}
          onChangeText={setNote}
        />
      </ConfirmSheet>
    </>
  );
}
