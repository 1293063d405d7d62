import type { HometaxQuery } from '@flower/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHometaxPlan } from '@/hooks/desk/useDesk';
import { HometaxFileRow } from './HometaxFileRow';
import { OutgoingCautions } from './OutgoingCautions';
import { RunningMonthNotice } from './RunningMonthNotice';

/** A partner's bulk-issue spreadsheets, after whatever must be seen or filled in before they are made. */
export function HometaxSheet({ onClose, ...month }: HometaxQuery & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'hometax' });
  const plan = useHometaxPlan(month);
  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <QueryState query={plan}>
        {({ files, revisedCount, ...cautions }) => (
          <>
            <RunningMonthNotice yearMonth={month.yearMonth} />
            <OutgoingCautions cautions={cautions} />
            <Text>{t(files.some(({ takenAt }) => !takenAt) ? 'explanation' : 'none')}</Text>
            {files.map((file) => (
              <HometaxFileRow key={file.url} file={file} disabled={!file.takenAt && cautions.missing.length > 0} />
            ))}
            {revisedCount > 0 && <Notice message={t('revised', { count: revisedCount })} />}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
