import type { ReactElement } from 'react';
import { useCaptureShortcut } from '@/hooks/capture/useCaptureShortcut';
import { FloatingTabs } from './FloatingTabs';

export function OwnerTabs(): ReactElement {
  useCaptureShortcut();
  return (
    <FloatingTabs
      tabs={[
        { name: 'home', icon: 'home' },
        { name: 'receipts', icon: 'receipt' },
        { name: 'capture', icon: 'camera', raised: true },
        { name: 'reports', icon: 'bar-chart' },
        { name: 'invoices', icon: 'document-text' },
      ]}
    />
  );
}
