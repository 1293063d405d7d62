import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';

/** `isNew` is for a password being chosen: it states the rule, and lets a password manager offer one. */
export function PasswordField<Typed extends FieldValues, Valid>({
  isNew,
  ...props
}: FormTextFieldProps<Typed, Valid> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  const [shown, setShown] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('passwordHint') : undefined}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
