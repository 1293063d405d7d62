import type { ReactElement } from 'react';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { FloatingTabs } from './FloatingTabs';

export function OperatorTabs(): ReactElement {
  const unread = useUnreadCount();
  return (
    <FloatingTabs
      rail={useIsWide()}
      tabs={[
        { name: 'queue', icon: 'file-tray-full' },
        { name: 'desk', icon: 'document-text' },
        { name: 'wholesalers', icon: 'storefront' },
        { name: 'inbox', icon: 'chatbubbles', unread },
      ]}
    />
  );
}
