import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLookalikeStalls } from '@/hooks/wholesalers/useWholesalers';
import { stallLabel } from './stallLabel';

/** Warns that the stall being added may be listed already. It never blocks. */
export function LookalikeNotice({ name, bizRegNo }: { name: string; bizRegNo: string }): ReactElement {
  const { t } = useTranslation('wholesalers');
  const stalls = useLookalikeStalls(name, bizRegNo).map(stallLabel).join(', ');
  return <Notice tone="warning" message={stalls && t('lookalikes', { stalls })} />;
}
