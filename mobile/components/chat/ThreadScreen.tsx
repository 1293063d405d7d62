import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { ShopThread } from './ShopThread';

/** An operator's chat with one shop, on a screen of its own. */
export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('chat')} scroll={false}>
      <ShopThread shopId={id} />
    </Screen>
  );
}
