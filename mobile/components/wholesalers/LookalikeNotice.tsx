import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLookalikeWholesalers } from '@/hooks/wholesalers/useWholesalers';
import { wholesalerLabel } from './wholesalerLabel';

/** Warns that the wholesaler being added may be listed already. It never blocks. */
export function LookalikeNotice({ name, bizRegNo }: { name: string; bizRegNo: string }): ReactElement {
  const { t } = useTranslation('wholesalers');
  const wholesalers = useLookalikeWholesalers(name, bizRegNo).map(wholesalerLabel).join(', ');
  return <Notice tone="warning" message={wholesalers && t('lookalikes', { wholesalers })} />;
}
