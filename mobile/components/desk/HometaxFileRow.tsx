import type { HometaxPlan } from '@flower/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatWon } from '@/utils/format/format';
import { FileRow } from './FileRow';

interface Props {
  file: HometaxPlan['files'][number];
  disabled?: boolean;
}

export function HometaxFileRow({ file: { url, name, rowCount, totalAmount, takenAt }, disabled }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const size = `${t('invoices', { count: rowCount })} · ${formatWon(totalAmount)}`;
  const hint = takenAt ? `${size}\n${t('hometax.taken', { at: formatDateTime(takenAt) })}` : size;
  return <FileRow {...{ url, name, hint, disabled }} />;
}
