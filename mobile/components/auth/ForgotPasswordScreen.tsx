import { resetRequestSchema } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/account/useAuth';
import { useStanding } from '@/hooks/account/useMe';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { EmailField } from './EmailField';
import { ResetCodeForm } from './ResetCodeForm';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuth();
  const [codeFor, setCodeFor] = useState<{ email: string; justSent: boolean }>();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email: '' } });
  const submission = useSubmit(form, ({ email }) =>
    requestResetCode(email).then(() => setCodeFor({ email, justSent: true })),
  );
  const typeCode = form.handleSubmit(({ email }) => setCodeFor({ email, justSent: false }));

  if (useStanding() === 'signingUp') return <Redirect href="/sign-up" />;
  return (
    <Screen title={t('reset.title')} width="narrow">
      {codeFor ? (
        <ResetCodeForm {...codeFor} onStartOver={() => setCodeFor(undefined)} />
      ) : (
        <Card>
          <Text>{t('reset.intro')}</Text>
          <EmailField control={form.control} name="email" label={t('email')} onSubmitEditing={submission.submit} />
          <SubmitButton label={t('reset.send')} submission={submission} />
          <Button label={t('reset.haveCode')} variant="quiet" onPress={() => void typeCode()} />
        </Card>
      )}
    </Screen>
  );
}
