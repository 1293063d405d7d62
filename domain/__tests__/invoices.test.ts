import { expect, test } from 'vitest';
import { approvalNoSchema, formatApprovalNo } from '../approvalNo';
import { invoiceDueDate } from '../dueDate';
import { canMove, earlierAmounts, isOverdue } from '../invoiceRules';

test.each([
  ['2025-05', '2025-06-10', 'a working day'],
  ['2026-12', '2027-01-11', 'a Sunday'],
  ['2027-03', '2027-04-12', 'a Saturday'],
  ['2024-01', '2024-02-13', 'the lunar new year and its substitute day'],
  ['2024-03', '2024-04-11', 'an election'],
  ['2022-08', '2022-09-13', 'Chuseok'],
  ['2089-11', '2089-12-12', 'a Saturday in a year with no holiday table'],
])('%s is due on %s, the 10th being %s', (month, due) => expect(invoiceDueDate(month)).toBe(due));

test('only a first revision that is still open after its due date is overdue', () => {
  const invoice = { closedAt: null, revision: 1, dueDate: '2025-06-10' };
  expect(isOverdue(invoice, '2025-06-10')).toBe(false);
  expect(isOverdue(invoice, '2025-06-11')).toBe(true);
  expect(isOverdue({ ...invoice, revision: 2 }, '2025-06-11')).toBe(false);
  expect(isOverdue({ ...invoice, closedAt: '2025-06-12T00:00:00Z' }, '2025-06-13')).toBe(false);
});

test('an approval number is taken as pasted', () => {
  for (const typed of ['20250531-41000000-0000ABCD', ' ２０２５０５３１ 41000000 0000abcd\n']) {
    expect(formatApprovalNo(approvalNoSchema.parse(typed))).toBe('20250531-41000000-0000abcd');
  }
  expect(approvalNoSchema.parse(' ')).toBeNull();
  for (const typed of ['20250231-41000000-00000000', '20250531-41000000-0000000', '20250531-41000000-0000000가']) {
    expect(approvalNoSchema.safeParse(typed).error.issues[0].message).toBe('bad_approval_no');
  }
});

const MOVES = ['issue', 'selfIssue', 'request', 'receive', 'email', 'approve', 'attach', 'revise'];
const closedAt = '2025-06-01T00:00:00Z';

test.each([
  [{ status: 'requested' }, ['issue', 'selfIssue', 'attach']],
  [{ status: 'self_issue' }, ['request', 'receive']],
  [{ status: 'self_issue', isPartner: false }, ['receive']],
  [{ status: 'self_issue', closedAt }, ['approve', 'attach', 'revise']],
  [{ status: 'issued', closedAt }, ['email', 'approve', 'attach', 'revise']],
  [{ status: 'emailed', closedAt }, ['email', 'approve', 'attach', 'revise']],
  [{ status: 'issued', closedAt, orphaned: true }, []],
])('%o allows %o', (state, allowed) => {
  const invoice = { closedAt: null, orphaned: false, isPartner: true, ...state };
  expect(MOVES.filter((move) => canMove(invoice, move))).toEqual(allowed);
});

test('a newer form does not make an earlier total forgotten', () => {
  expect(earlierAmounts({ closedAt: null, seenAmounts: [500, 700], totalAmount: 700 })).toEqual([500]);
});
