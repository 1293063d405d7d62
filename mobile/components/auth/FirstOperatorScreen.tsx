import { signUpSchema } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAuth } from '@/hooks/account/useAuth';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function FirstOperatorScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const { createFirstOperator } = useAuth();
  const form = useForm({ resolver: zodResolver(signUpSchema), defaultValues: { email: '', password: '' } });
  const submission = useSubmit(form, (credentials) => createFirstOperator({ ...credentials, code }));
  return (
    <Screen title={t('setup.title')} width="narrow">
      <Card icon="key-outline" title={t('account')} subtitle={t('setup.intro')}>
        <EmailField
          control={form.control}
          name="email"
          label={t('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          isNew
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('setup.submit')} submission={submission} />
      </Card>
    </Screen>
  );
}
