import type { RequestScope } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { RequestList } from './RequestList';

export function RequestsSheet({ scope, onClose }: { scope: RequestScope; onClose: () => void }): ReactElement {
  const { t } = useTranslation('requests');
  return (
    <Sheet visible title={t(scope.wholesalerId ? 'title' : 'passOn.title')} onClose={onClose}>
      <RequestList scope={scope} />
    </Sheet>
  );
}
