import type { Shop } from '@flower/domain/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CertificateField } from '@/components/auth/CertificateField';
import { EmailField } from '@/components/auth/EmailField';
import { ShopFields } from '@/components/auth/ShopFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useOwnShop } from '@/hooks/account/useOwnShop';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { shopFormSchema, typedShop } from '@/utils/account/shopForm';

/** Edits the owner's shop. Until it is verified, that includes its number and certificate. */
export function ShopSheet({ shop, onClose }: { shop: Shop; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const verified = shop.status === 'verified';
  const form = useForm({ resolver: zodResolver(shopFormSchema), defaultValues: typedShop(shop) });
  const { change, progress } = useOwnShop();
  const submission = useSubmit(form, async (_values, edited) => {
    await change(shop.id, edited);
    showToast(verified ? t('common:saved') : t('auth:pending.resubmitted'));
    onClose();
  });

  return (
    <FormSheet
      title={t('shop.edit')}
      submitLabel={shop.status === 'rejected' ? t('auth:pending.resubmit') : t('common:save')}
      {...{ submission, onClose }}
    >
      <FormProvider {...form}>
        {!verified && <CertificateField progress={progress} />}
        <ShopFields verified={verified} />
        <EmailField
          control={form.control}
          name="accountantEmail"
          label={t('shop.accountantEmail')}
          hint={t('shop.accountantEmailHint')}
          autoComplete="off"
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
