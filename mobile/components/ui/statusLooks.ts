import type { IconName } from './Icon';

/** How each kind of status is drawn. The icon keeps colour from being the only sign. */
export const STATUS_LOOKS = {
  neutral: { box: 'border-ink/40', tone: 'ink', icon: 'information-circle-outline' },
  waiting: { box: 'border-glow bg-glow', tone: 'onGlow', icon: 'time-outline' },
  warning: { box: 'border-glow bg-glow', tone: 'onGlow', icon: 'warning-outline' },
  info: { box: 'border-link', tone: 'link', icon: 'information-circle-outline' },
  good: { box: 'border-good', tone: 'good', icon: 'checkmark-circle-outline' },
  bad: { box: 'border-bad', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

export type StatusTone = keyof typeof STATUS_LOOKS;

/** How one status of a receipt, an invoice or the desk is drawn. */
export interface StatusLook {
  tone: StatusTone;
  icon: IconName;
}
