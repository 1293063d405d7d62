import { isScanOpen } from '@flower/domain/scans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useScanRequests } from '@/hooks/scans/useScans';
import { OwnScanRequest } from './OwnScanRequest';
import { ScanApplicationForm } from './ScanApplicationForm';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scans');
  const requests = useScanRequests();
  const [again, setAgain] = useState(false);
  const open = requests.items.some(isScanOpen);
  if (open && again) setAgain(false);
  const applying = again || requests.items.length === 0;

  return (
    // The key starts a new request at the top of the page, not where the form's button was.
    <Screen key={String(applying)} title={t('title')}>
      <QueryState query={requests}>
        {() =>
          applying ? (
            <ScanApplicationForm />
          ) : (
            <>
              {!open && <Button label={t('applyAgain')} icon="add" onPress={() => setAgain(true)} />}
              {requests.items.map((request) => (
                <OwnScanRequest key={request.id} request={request} />
              ))}
              {requests.hasNextPage && <Button label={t('older')} variant="quiet" onPress={requests.loadMore} />}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
