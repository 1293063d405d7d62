import { seoulDate } from '@flower/domain/dates';
import type { Desk } from '@flower/domain/desk';
import { isPastDue } from '@flower/domain/dueDate';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWon } from '@/utils/format/format';

const DAY_MS = 86_400_000;

export function MonthSummary({ desk, children }: { desk: Desk; children: ReactNode }): ReactElement {
  const { t } = useTranslation('desk');
  const { counts, dueDate, invoiceCount } = desk;
  const daysLeft = (Date.parse(dueDate) - Date.parse(seoulDate())) / DAY_MS;
  const ours = counts.to_issue + counts.to_email + counts.sending + counts.undelivered + counts.emailed;
  const progress = t('progress', { done: counts.emailed, count: ours });
  return (
    <Card
      icon="calendar-outline"
      title={t('due', { date: formatDay(dueDate) })}
      subtitle={`${t('invoices', { count: invoiceCount })} · ${formatWon(desk.totalAmount)}`}
    >
      {!isPastDue(dueDate) && (
        <StatusTag
          tone={daysLeft <= 3 ? 'waiting' : 'neutral'}
          icon="time-outline"
          label={daysLeft === 0 ? t('dueToday') : t('daysLeft', { count: daysLeft })}
        />
      )}
      {isPastDue(dueDate) && counts.overdue + counts.ready > 0 && (
        <StatusTag tone="bad" label={t('daysOver', { count: -daysLeft })} />
      )}
      {ours > 0 && (
        <>
          <ProgressBar value={counts.emailed / ours} label={progress} />
          <Text variant="caption">{progress}</Text>
        </>
      )}
      {children}
    </Card>
  );
}
