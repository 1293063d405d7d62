import { passwordResetSchema, RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/account/useAuth';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { PasswordField } from './PasswordField';

interface Props {
  email: string;
  /** False for a code that she asked for earlier. */
  justSent: boolean;
  onStartOver: () => void;
}

export function ResetCodeForm({ email, justSent, onStartOver }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submission = useSubmit(form, useAuth().resetPassword);
  return (
    <Card>
      <Text>{t(justSent ? 'reset.sent' : 'reset.earlier', { email, minutes: RESET_CODE_MINUTES })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        hint={t('reset.codeHint', { digits: RESET_CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        isNew
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('reset.submit')} submission={submission} />
      <Button label={t('reset.again')} variant="quiet" onPress={onStartOver} />
    </Card>
  );
}
