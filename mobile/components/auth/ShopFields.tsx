import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TypedShop } from '@/utils/account/shopForm';
import { EmailField } from './EmailField';

/** What every shop must give. Once it is `verified`, its number is the care team's to change. */
export function ShopFields({ verified = false }: { verified?: boolean }): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const { control, setFocus } = useFormContext<TypedShop>();
  const thenTo = (next: keyof TypedShop) =>
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) }) as const;
  return (
    <>
      <FormTextField control={control} name="name" label={t('shop.name')} {...thenTo('representative')} />
      <FormTextField
        control={control}
        name="representative"
        label={t('shop.representative')}
        autoComplete="name"
        {...thenTo('bizRegNo')}
      />
      <FormTextField
        control={control}
        name="bizRegNo"
        label={t('shop.bizRegNo')}
        hint={verified ? t('settings:shop.numberLocked') : t('shop.bizRegNoHint')}
        readOnly={verified}
        inputMode="numeric"
        placeholder="000-00-00000"
        {...thenTo('invoiceEmail')}
      />
      <EmailField
        control={control}
        name="invoiceEmail"
        label={t('shop.invoiceEmail')}
        hint={t('shop.invoiceEmailHint')}
      />
    </>
  );
}
