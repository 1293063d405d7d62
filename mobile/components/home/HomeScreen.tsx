import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/account/useMe';
import { useHomeReport } from '@/hooks/reports/useReports';
import { AgreementCard } from '../policies/AgreementCard';
import { RecentReceipts } from '../receipts/RecentReceipts';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { CaptureButton } from './CaptureButton';
import { MonthSoFar } from './MonthSoFar';
import { ToDo } from './ToDo';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common', 'prices']);
  const shop = useMe()?.shop;
  const query = useHomeReport();
  return (
    <Screen tab title={shop?.name ?? t('common:tabs.home')}>
      <QueryState query={query}>{(report) => <MonthSoFar report={report} />}</QueryState>
      <CaptureButton />
      <Card
        icon="pricetags-outline"
        title={t('prices:book.title')}
        subtitle={t('prices:book.hint')}
        onPress={() => router.push('/price-book')}
      />
      {query.data && <ToDo report={query.data} />}
      <AgreementCard />
      <RecentReceipts />
      <Card icon="mail-open-outline" title={t('scan')} subtitle={t('scanHint')} onPress={() => router.push('/scan')} />
    </Screen>
  );
}
