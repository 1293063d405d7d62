import type { Shop } from '@flower/domain/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CertificateField } from '@/components/auth/CertificateField';
import { EmailField } from '@/components/auth/EmailField';
import { ShopFields } from '@/components/auth/ShopFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useOwnShop } from '@/hooks/account/useOwnShop';
import { useRejection } from '@/hooks/account/useRejection';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { shopFormSchema, typedShop } from '@/utils/account/shopForm';

interface Props {
  shop: Shop;
  /** Opens at the accountant's address, which she could otherwise mistake the invoice e-mail for. */
  forAccountant?: boolean;
  onClose: () => void;
}

/** Edits the owner's shop. Until it is verified, that includes its number and certificate. */
export function ShopSheet({ shop, forAccountant, onClose }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const verified = shop.status === 'verified';
  const form = useForm({ resolver: zodResolver(shopFormSchema), defaultValues: typedShop(shop) });
  const { change, progress } = useOwnShop();
  const submission = useSubmit(form, async (_values, edited) => {
    await change(shop.id, edited);
    showToast(verified ? t('common:saved') : t('auth:pending.resubmitted'));
    onClose();
  });

  // The team may decide while she types. A rejection then shows by the button, wherever she has scrolled to.
  const [opened] = useState(shop);
  const rejection = useRejection(shop);
  const decided = opened.status !== shop.status || opened.rejectNote !== shop.rejectNote;
  const { setValue } = form;
  useEffect(() => {
    if (!verified) return;
    for (const locked of ['bizRegNo', 'certPhotoUrl'] as const) setValue(locked, typedShop(opened)[locked]);
  }, [verified, opened, setValue]);

  return (
    <FormSheet
      title={t('shop.edit')}
      submitLabel={shop.status === 'rejected' ? t('auth:pending.resubmit') : t('common:save')}
      submission={decided ? { ...submission, error: submission.error ?? rejection } : submission}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <Notice tone="good" message={decided && verified ? t('auth:pending.verifiedMeanwhile') : null} />
        {!verified && <CertificateField progress={progress} />}
        <ShopFields verified={verified} />
        <EmailField
          control={form.control}
          name="accountantEmail"
          label={t('shop.accountantEmail')}
          hint={t('shop.accountantEmailHint')}
          autoComplete="off"
          autoFocus={forAccountant}
        />
        <FormTextField
          control={form.control}
          name="address"
          label={t('shop.address')}
          hint={t('shop.asOnCertificate')}
        />
        <FormTextField control={form.control} name="businessType" label={t('shop.businessType')} />
        <FormTextField control={form.control} name="businessItem" label={t('shop.businessItem')} />
      </FormProvider>
    </FormSheet>
  );
}
