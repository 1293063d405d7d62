import type { Period } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewMailing } from '@/hooks/export/useMailings';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  period: Period;
  address: string;
  onClose: () => void;
}

export function MailingSheet({ period, address, onClose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const mailing = useNewMailing();
  return (
    <ConfirmSheet
      visible
      title={t('mailing.question')}
      message={t('mailing.message', { period: formatPeriod(period), address })}
      confirmLabel={t('mailing.confirm')}
      onConfirm={() => mailing.mutateAsync(period)}
      onClose={onClose}
    />
  );
}
