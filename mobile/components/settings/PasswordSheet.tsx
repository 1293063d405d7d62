import { passwordChangeSchema } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/PasswordField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/account/useAuth';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { changePassword } = useAuth();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmit(form, async (change) => {
    await changePassword(change);
    showToast(t('password.changed'));
    onClose();
  });
  return (
    <FormSheet title={t('password.change')} submitLabel={t('common:save')} {...{ submission, onClose }}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth:newPassword')}
        isNew
        onSubmitEditing={submission.submit}
      />
      <Text variant="caption">{t('password.note')}</Text>
    </FormSheet>
  );
}
