import type { ReactElement } from 'react';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useFailedMessages } from '@/hooks/chat/useUnsent';
import { FloatingTabs } from './FloatingTabs';

export function OperatorTabs(): ReactElement {
  const unread = useUnreadCount();
  const hasFailed = useFailedMessages().length > 0;
  return (
    <FloatingTabs
      rail={useIsWide()}
      tabs={[
        { name: 'queue', icon: 'file-tray-full' },
        { name: 'desk', icon: 'document-text' },
        { name: 'wholesalers', icon: 'storefront' },
        { name: 'inbox', icon: hasFailed ? 'alert-circle' : 'chatbubbles', unread },
      ]}
    />
  );
}
