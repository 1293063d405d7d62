import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/account/useMe';
import { AgreementCard } from '../policies/AgreementCard';
import { RecentReceipts } from '../receipts/RecentReceipts';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { CaptureButton } from './CaptureButton';
import { MonthSoFar } from './MonthSoFar';
import { ToDo } from './ToDo';

/** Each part reads its own data, so a refresh after every upload draws only that part again. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common', 'prices']);
  const shop = useMe()?.shop;
  return (
    <Screen tab title={shop?.name ?? t('common:tabs.home')}>
      <MonthSoFar />
      <CaptureButton />
      <Card
        icon="pricetags-outline"
        title={t('prices:book.title')}
        subtitle={t('prices:book.hint')}
        onPress={() => router.push('/price-book')}
      />
      <ToDo />
      <AgreementCard />
      <RecentReceipts />
      <Card icon="mail-open-outline" title={t('scan')} subtitle={t('scanHint')} onPress={() => router.push('/scan')} />
    </Screen>
  );
}
