import { isMonthRunning } from '@flower/domain/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function RunningMonthNotice({ yearMonth }: { yearMonth: string }): ReactElement | null {
  const { t } = useTranslation('desk');
  return isMonthRunning(yearMonth) ? <Notice tone="warning" message={t('caution.running')} /> : null;
}
