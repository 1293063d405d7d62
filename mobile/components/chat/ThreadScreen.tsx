import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useShop } from '@/hooks/queue/useShops';
import { ThreadView } from './ThreadView';

/** An operator's chat with one shop, on a screen of its own. */
export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={useShop(id).data?.name ?? t('chat')} scroll={false}>
      <ThreadView key={id} shopId={id} />
    </Screen>
  );
}
