import type { Shop } from '@flower/domain/shops';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { useShopToReview } from '@/hooks/queue/useShops';
import { ShopDetailsForm } from './ShopDetailsForm';

function Review({ latest }: { latest: Shop }): ReactElement {
  const { t } = useTranslation(['queue', 'auth']);
  // Newer details are offered, never slipped in, so that Verify always means what she has read.
  const [seen, setSeen] = useState(latest);
  const changed = latest.version > seen.version && (
    <Notice tone="warning" message={t('review.changed')}>
      <Button variant="secondary" label={t('review.showLatest')} onPress={() => setSeen(latest)} />
    </Notice>
  );
  return (
    <TwoPanes
      first={<ZoomablePhoto url={seen.certPhotoUrl} label={t('auth:certificate.label')} className="mx-4 my-2 flex-1" />}
      second={<ShopDetailsForm key={seen.version} shop={seen} onSaved={setSeen} notice={changed} />}
    />
  );
}

export function ShopReviewScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const shop = useShopToReview(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('review.title')} scroll={false} width="full">
      <QueryState query={shop}>{(latest) => <Review key={latest.id} latest={latest} />}</QueryState>
    </Screen>
  );
}
