import { signUpSchema } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useAddOperator } from '@/hooks/account/useOperators';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { hasCode } from '@/utils/api/errors';

export function NewOperatorSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const add = useAddOperator();
  const form = useForm({ resolver: zodResolver(signUpSchema), defaultValues: { email: '', password: '' } });

  // The server's own wording is for someone who is signing up.
  function sayIfTaken(error: unknown): void {
    if (!hasCode(error, 'email_taken')) throw error;
    form.setError('email', { type: 'server', message: t('operators.emailTaken') }, { shouldFocus: true });
  }

  const submission = useSubmit(form, (credentials) => add.mutateAsync(credentials).then(onClose, sayIfTaken));
  return (
    <FormSheet title={t('operators.add')} submitLabel={t('common:add')} {...{ submission, onClose }}>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth:email')}
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('operators.firstPassword')}
        hint={t('operators.firstPasswordHint')}
        isNew
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
