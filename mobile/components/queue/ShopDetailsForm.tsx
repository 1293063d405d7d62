import { rejectReasonIn } from '@flower/domain/rejections';
import type { Shop } from '@flower/domain/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ShopFields } from '@/components/auth/ShopFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { StatusTag } from '@/components/ui/StatusTag';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useShopCorrection } from '@/hooks/queue/useShops';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { shopFormSchema, typedShop } from '@/utils/account/shopForm';
import { ShopVerdict } from './ShopVerdict';

const STATUS_TONES = { pending: 'waiting', verified: 'good', rejected: 'bad' } as const;
const DETAILS = ['address', 'businessType', 'businessItem'] as const;

interface Props {
  shop: Shop;
  onSaved: (shop: Shop) => void;
  /** Shown just above the buttons. */
  notice: ReactNode;
}

/** What the owner entered, open to correction from the certificate beside it. */
export function ShopDetailsForm({ shop, onSaved, notice }: Props): ReactElement {
  const { t } = useTranslation(['queue', 'settings', 'common']);
  const language = useLanguage();
  const form = useForm({ resolver: zodResolver(shopFormSchema), defaultValues: typedShop(shop) });
  const { isDirty } = form.formState;
  const correction = useShopCorrection(shop.id);
  const submission = useSubmit(form, async (_values, edited) => {
    onSaved(await correction.mutateAsync(edited));
    showToast(t('common:saved'));
  });

  return (
    <FormProvider {...form}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 py-2">
        <StatusTag tone={STATUS_TONES[shop.status]} label={t(`review.status.${shop.status}`)} />
        <Notice message={shop.rejectNote && t('review.noted', { note: rejectReasonIn(shop.rejectNote, language) })} />
        <ShopFields />
        {DETAILS.map((name) => (
          <FormTextField key={name} control={form.control} name={name} label={t(`settings:shop.${name}`)} />
        ))}
      </ScrollView>
      <View className="gap-2 px-4 py-2">
        {notice}
        {isDirty && <SubmitButton label={t('review.saveChanges')} submission={submission} />}
        {!isDirty && <ShopVerdict shop={shop} />}
      </View>
      <LeaveGuard active={isDirty} />
    </FormProvider>
  );
}
