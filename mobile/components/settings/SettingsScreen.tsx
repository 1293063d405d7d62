import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { OfflineTag } from '@/components/ui/OfflineTag';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { useMeQuery } from '@/hooks/api/useLiveSession';
import { useMe } from '@/hooks/account/useMe';
import { AboutCard } from './AboutCard';
import { AccountExits } from './AccountExits';
import { OperatorsCard } from './OperatorsCard';
import { PasswordSheet } from './PasswordSheet';
import { PreferencesCard } from './PreferencesCard';
import { ShopCard } from './ShopCard';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const me = useMe();
  const query = useMeQuery();
  const [changingPassword, setChangingPassword] = useState(false);
  if (!me) return null;
  return (
    <Screen title={t('common:settings')}>
      {me.shop && <OfflineTag query={query} />}
      {me.shop && <ShopCard shop={me.shop} />}
      {me.user.role === 'operator' && <OperatorsCard />}
      <PreferencesCard />
      <Card icon="person-outline" title={t('account')} subtitle={me.user.email}>
        <View>
          <OptionRow icon="key-outline" label={t('password.change')} onPress={() => setChangingPassword(true)} />
          <AccountExits />
        </View>
      </Card>
      <AboutCard />
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
