import type { Desk, DeskCount, DeskGroup } from '@flower/domain/desk';
import type { InvoiceRequest } from '@flower/domain/requests';

/** What only an operator can move on, one invoice at a time, the most pressing first. */
const TO_REVIEW = [
  'differing',
  'under_review',
  'undelivered',
  'to_email',
  'late',
  'held',
] as const satisfies DeskCount[];

export type MonthStep =
  | { kind: 'issue' | 'send' | 'passOn' | 'remind'; count: number }
  | { kind: 'review'; count: number; filter: (typeof TO_REVIEW)[number] };

export function hasUnasked({ isPartner, counts }: DeskGroup): boolean {
  return isPartner && counts.ready + counts.to_ask > 0;
}

/** No e-mail carries it, so an operator has to. */
export function isStranded({ delivery }: InvoiceRequest): boolean {
  return delivery === 'by_hand' || delivery === 'undelivered';
}

export function needsPassingOn(request: InvoiceRequest): boolean {
  return isStranded(request) && !request.needsReminder && request.unansweredCount > 0;
}

/** What there is to do for a month that is grouped by wholesaler. The first is the next step. */
export function monthSteps({ counts, groups, issuableCount }: Desk, requests: InvoiceRequest[]): MonthStep[] {
  const filter = TO_REVIEW.find((kind) => counts[kind] > 0);
  const steps: MonthStep[] = [
    { kind: 'issue', count: issuableCount },
    { kind: 'send', count: groups.filter(hasUnasked).length },
    { kind: 'passOn', count: counts.unsent > 0 ? requests.filter(needsPassingOn).length : 0 },
    { kind: 'remind', count: groups.filter((group) => group.counts.to_remind > 0).length },
  ];
  if (filter) steps.push({ kind: 'review', count: counts[filter], filter });
  return steps.filter(({ count }) => count > 0);
}
