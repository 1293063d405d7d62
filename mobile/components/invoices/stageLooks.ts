import type { InvoiceStage } from '@flower/domain/invoices';
import type { StatusLook } from '@/components/ui/statusLooks';

export const STAGE_LOOKS: Record<InvoiceStage, StatusLook> = {
  to_issue: { tone: 'waiting', icon: 'time-outline' },
  to_email: { tone: 'info', icon: 'document-text-outline' },
  sending: { tone: 'info', icon: 'paper-plane-outline' },
  undelivered: { tone: 'bad', icon: 'mail-unread-outline' },
  emailed: { tone: 'good', icon: 'mail-outline' },
  self_issue: { tone: 'neutral', icon: 'hand-left-outline' },
  received: { tone: 'good', icon: 'checkmark-circle-outline' },
  void: { tone: 'warning', icon: 'ban-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  orphaned: { tone: 'neutral', icon: 'archive-outline' },
};
