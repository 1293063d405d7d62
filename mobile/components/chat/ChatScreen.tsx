import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/account/useMe';
import { ThreadView } from './ThreadView';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const shopId = useMe()?.shop?.id;
  return (
    <Screen title={t('chat')} scroll={false}>
      {shopId && <ThreadView key={shopId} shopId={shopId} />}
    </Screen>
  );
}
