import { isPaperAway } from '@flower/domain/scans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useScanRequests } from '@/hooks/scans/useScans';

/** Says what deleting her account would mean for paper that she has mailed in. */
export function HeldPaperNotice(): ReactElement {
  const { t } = useTranslation('scans');
  const away = useScanRequests().items.find(isPaperAway);
  return <Notice tone="bad" message={away && t(`heldPaper.${away.returnOption}`)} />;
}
