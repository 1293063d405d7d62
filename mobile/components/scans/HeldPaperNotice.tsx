import { isPaperAway, mayAwaitReturn } from '@flower/domain/scans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useScanRequests } from '@/hooks/scans/useScans';

/** Says what deleting her account would mean for paper that she has mailed in. */
export function HeldPaperNotice(): ReactElement {
  const { t } = useTranslation('scans');
  const { items } = useScanRequests();
  const away = items.find(isPaperAway) ?? items.find(mayAwaitReturn);
  return <Notice tone="bad" message={away && t(`heldPaper.${away.returnOption}`)} />;
}
