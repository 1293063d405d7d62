import type { Invoice, InvoiceStage } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import type { StatusTone } from '@/components/ui/statusLooks';
import { StatusTag } from '@/components/ui/StatusTag';

export const STAGE_LOOKS: Record<InvoiceStage, { tone: StatusTone; icon: IconName }> = {
  to_issue: { tone: 'waiting', icon: 'time-outline' },
  to_email: { tone: 'info', icon: 'document-text-outline' },
  sending: { tone: 'info', icon: 'paper-plane-outline' },
  undelivered: { tone: 'bad', icon: 'mail-unread-outline' },
  emailed: { tone: 'good', icon: 'mail-outline' },
  self_issue: { tone: 'neutral', icon: 'hand-left-outline' },
  received: { tone: 'good', icon: 'checkmark-circle-outline' },
  orphaned: { tone: 'neutral', icon: 'archive-outline' },
};

export function InvoiceStatusTag({ invoice: { stage } }: { invoice: Pick<Invoice, 'stage'> }): ReactElement {
  const { t } = useTranslation('invoiceState');
  return <StatusTag label={t(`stage.${stage}`)} {...STAGE_LOOKS[stage]} />;
}
