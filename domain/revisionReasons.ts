import type { Language } from './problems';

/** The reasons that the product fills in by itself. */
export const REVISION_REASONS = {
  changedAfterIssue: { ko: '발행 후 금액 변경', en: 'The total changed after it was issued' },
  renumbered: { ko: '발행 후 사업자등록번호 변경', en: 'A registration number changed after it was issued' },
  issuedOtherwise: { ko: '발행 금액이 영수증 합계와 다름', en: 'The issued amount differs from the receipts' },
  lateReceipts: { ko: '늦게 들어온 영수증 추가', en: 'Receipts came late' },
} satisfies Record<string, Record<Language, string>>;

/** One of those in the reader's language, whichever it was stored in. An operator's own words stay as they are. */
export function describeRevisionReason(reason: string, language: Language): string {
  return Object.values(REVISION_REASONS).find(({ ko, en }) => reason === ko || reason === en)?.[language] ?? reason;
}

/** Whether a revision was opened by closing the one before it, and not by an operator. */
export function followsClosing(reason: string | null): boolean {
  const { changedAfterIssue, renumbered, issuedOtherwise } = REVISION_REASONS;
  return [changedAfterIssue, renumbered, issuedOtherwise].some(({ ko }) => ko === reason);
}
