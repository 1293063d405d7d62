import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgreementCard } from '@/components/policies/AgreementCard';
import { AccountExits } from '@/components/settings/AccountExits';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OfflineTag } from '@/components/ui/OfflineTag';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { useRejection } from '@/hooks/account/useRejection';
import { useMeQuery } from '@/hooks/api/useLiveSession';
import { useIsNumberTaken } from '@/hooks/account/useOwnShop';
import { useMe } from '@/hooks/account/useMe';
import { wasInterrupted } from '@/utils/device/systemCamera';
import { correctShop } from './ShopCorrection';

export function PendingScreen(): ReactElement | null {
  const { t } = useTranslation('auth');
  const shop = useMe()?.shop;
  const rejection = useRejection(shop);
  const numberTaken = useIsNumberTaken(shop?.id);
  const query = useMeQuery();
  const ownerId = shop?.ownerId;
  useEffect(() => void wasInterrupted(ownerId).then((correcting) => correcting && correctShop()), [ownerId]);
  if (!shop || shop.status === 'verified') return null;
  const rejected = shop.status === 'rejected';

  return (
    <Screen tab standalone title={t('pending.title')} width="narrow">
      <OfflineTag query={query} />
      <Card
        icon="storefront-outline"
        title={shop.name}
        subtitle={`${shop.representative} · ${formatBizRegNo(shop.bizRegNo)}`}
      >
        <StatusTag tone={rejected ? 'bad' : 'waiting'} label={t(`pending.status.${shop.status}`)} />
        <Text>{t(rejected ? 'pending.rejected' : 'pending.waiting')}</Text>
        <Notice tone="bad" message={shop.rejectNote && rejection} />
        <Notice tone="warning" message={numberTaken ? t('pending.numberTaken') : null} />
        <Button
          label={t('pending.correct')}
          icon="create-outline"
          variant={rejected ? 'primary' : 'secondary'}
          onPress={correctShop}
        />
        <Photo url={shop.certPhotoUrl} label={t('certificate.label')} className="h-44 rounded-xl bg-ink/10" />
      </Card>
      <Button
        label={t('pending.chat')}
        icon="chatbubble-ellipses-outline"
        variant={rejected ? 'secondary' : 'primary'}
        onPress={() => router.push('/chat')}
      />
      <AgreementCard />
      <Card>
        <AccountExits />
      </Card>
    </Screen>
  );
}
