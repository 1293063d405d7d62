import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowsOldData, type QueryLike } from '@/hooks/api/useShowsOldData';
import { formatDateTime, formatWon } from '@/utils/format/format';
import { Notice } from '../ui/Notice';

/** Goes over a breakdown that disagrees with the figure above it, because the device fetched the two at different times. */
export function OtherAge({ query, total }: { query: QueryLike; total: number }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (!useShowsOldData(query) && !query.error) return null;
  return (
    <Notice
      tone="warning"
      message={t('otherAge', { time: formatDateTime(query.dataUpdatedAt), total: formatWon(total) })}
    />
  );
}
