import { signInSchema } from '@flower/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { Redirect, router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/account/useAuth';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useStanding } from '@/hooks/account/useMe';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { LANGUAGE_NAMES } from '@/locales/wording';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { wasInterrupted } from '@/utils/device/systemCamera';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const LOGO = require('@/assets/images/logo.png');

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const submission = useSubmit(form, useAuth().signIn);
  const expired = useSession((session) => session.expired);
  const otherLanguage = useLanguage() === 'ko' ? 'en' : 'ko';
  const unfinished = useStanding() === 'signingUp';
  const focused = useIsFocused();
  useEffect(() => void wasInterrupted().then((signingUp) => signingUp && router.navigate('/sign-up')), []);

  if (unfinished && focused) return <Redirect href="/sign-up" />;
  return (
    <Screen
      title={t('signIn')}
      width="narrow"
      onBack={null}
      actions={
        <IconButton
          icon="language-outline"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        />
      }
    >
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2 pb-2">
          <Image source={LOGO} accessibilityLabel={t('common:appName')} style={{ width: 88, height: 88 }} />
          <Text variant="display">{t('common:appName')}</Text>
          <Text className="text-center">{t('tagline')}</Text>
        </View>
        <Notice tone="info" message={expired ? t('expired') : null} />
        <Card>
          <EmailField
            control={form.control}
            name="email"
            label={t('email')}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('password')}
            enterKeyHint="go"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label={t('signIn')} submission={submission} />
        </Card>
        <View className="gap-1">
          <Button label={t('signUp')} variant="secondary" onPress={() => router.push('/sign-up')} />
          <Button label={t('forgot')} variant="quiet" onPress={() => router.push('/forgot-password')} />
        </View>
      </View>
    </Screen>
  );
}
