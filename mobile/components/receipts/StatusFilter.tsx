import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/Select';
import type { TabFilter } from '@/utils/receipts/receiptRows';

type Standing = Pick<TabFilter, 'status' | 'coverage'>;

interface Props {
  value: Standing;
  onChange: (standing: Standing) => void;
}

/** Offers what the rows' tags say. "Entered" is every receipt that counts, whatever its evidence. */
export function StatusFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const { t: tag } = useTranslation('reports', { keyPrefix: 'coverage.tags' });
  const choices: (Standing & { label: string })[] = [
    { label: t('filter.allStatuses') },
    { label: t('status.uploading'), status: 'uploading' },
    { label: t('status.uploaded'), status: 'uploaded' },
    { label: t('status.rejected'), status: 'rejected' },
    { label: t('status.entered'), status: 'counted' },
    { label: tag('invoiced'), coverage: 'invoiced' },
    { label: tag('waiting'), coverage: 'waiting' },
    { label: `${tag('card')} · ${tag('cash_receipt')}`, coverage: 'other' },
    { label: tag('none'), coverage: 'none' },
  ];
  return (
    <Select
      chip
      label={t('filter.status')}
      restingLabel={t('filter.status')}
      options={choices.map(({ label }, index) => ({ label, value: index }))}
      value={choices.findIndex(({ status, coverage }) => status === value.status && coverage === value.coverage)}
      onChange={(index) => onChange({ status: choices[index]?.status, coverage: choices[index]?.coverage })}
    />
  );
}
