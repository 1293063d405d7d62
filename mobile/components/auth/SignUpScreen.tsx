import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AgreementField } from '@/components/policies/AgreementField';
import { AccountExits } from '@/components/settings/AccountExits';
import { Card } from '@/components/ui/Card';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMe } from '@/hooks/account/useMe';
import { useOwnShop } from '@/hooks/account/useOwnShop';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { resumedSignUpSchema, signUpFormSchema, typedShop } from '@/utils/account/shopForm';
import { CertificateField } from './CertificateField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { ShopFields } from './ShopFields';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const account = useMe()?.user;
  const form = useForm({
    resolver: zodResolver(account ? resumedSignUpSchema : signUpFormSchema),
    defaultValues: { email: '', password: '', agreed: false, ...typedShop(), invoiceEmail: account?.email ?? '' },
  });
  const { signUp, progress } = useOwnShop();
  const submission = useSubmit(form, signUp);
  const resuming = account && !submission.busy;

  function suggestInvoiceEmail(): void {
    const { isTouched, invalid } = form.getFieldState('invoiceEmail');
    if (!isTouched) form.setValue('invoiceEmail', form.getValues('email'), { shouldValidate: invalid });
  }

  return (
    <Screen title={t('signUp')} width="narrow" onBack={account ? null : undefined}>
      <FormProvider {...form}>
        {resuming ? (
          <Notice tone="info" message={t('resuming', { email: account.email })} />
        ) : (
          (!account || form.getValues('email') !== '') && (
            <Card icon="person-outline" title={t('account')}>
              <EmailField
                control={form.control}
                name="email"
                label={t('email')}
                onBlur={suggestInvoiceEmail}
                onSubmitEditing={() => form.setFocus('password')}
              />
              <PasswordField
                control={form.control}
                name="password"
                label={t('password')}
                isNew
                onSubmitEditing={() => form.setFocus('name')}
              />
            </Card>
          )
        )}
        <Card icon="storefront-outline" title={t('business')}>
          <ShopFields />
          <CertificateField progress={progress} />
        </Card>
        <AgreementField />
        <SubmitButton label={t('submit')} submission={submission} />
        {resuming && (
          <Card>
            <AccountExits />
          </Card>
        )}
      </FormProvider>
      <LeaveGuard active={form.formState.isDirty && !account} />
    </Screen>
  );
}
