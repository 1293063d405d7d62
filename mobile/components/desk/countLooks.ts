import type { DeskCount } from '@flower/domain/desk';
import type { PartnerState } from '@flower/domain/requests';
import { STAGE_LOOKS } from '@/components/invoices/stageLooks';
import type { StatusLook } from '@/components/ui/statusLooks';

export const COUNT_LOOKS: Record<DeskCount, StatusLook> = {
  ...STAGE_LOOKS,
  unprocessed: { tone: 'warning', icon: 'hourglass-outline' },
  ready: { tone: 'info', icon: 'add-circle-outline' },
  scanned: { tone: 'neutral', icon: 'scan-outline' },
  overdue: { tone: 'bad', icon: 'alert-circle-outline' },
  late: { tone: 'warning', icon: 'alarm-outline' },
  late_scans: { tone: 'neutral', icon: 'scan-outline' },
  to_ask: { tone: 'info', icon: 'paper-plane-outline' },
  held: { tone: 'warning', icon: 'remove-circle-outline' },
  unsent: { tone: 'warning', icon: 'mail-unread-outline' },
  asked: { tone: 'waiting', icon: 'time-outline' },
  confirmed: { tone: 'good', icon: 'checkmark-circle-outline' },
  differing: { tone: 'bad', icon: 'alert-circle-outline' },
  under_review: { tone: 'warning', icon: 'help-circle-outline' },
  to_remind: { tone: 'warning', icon: 'notifications-outline' },
  changed: { tone: 'warning', icon: 'swap-horizontal-outline' },
};

export const PARTNER_LOOKS: Record<PartnerState, StatusLook> = {
  not_asked: COUNT_LOOKS.to_ask,
  asked: COUNT_LOOKS.asked,
  opened: { tone: 'waiting', icon: 'eye-outline' },
  answered: COUNT_LOOKS.confirmed,
  differing: COUNT_LOOKS.differing,
  closed: { tone: 'neutral', icon: 'person-outline' },
};
