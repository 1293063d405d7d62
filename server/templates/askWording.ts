import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { ASK_KINDS, billOf, changedNumbers, type AskKind } from '@flower/domain/invoiceWord';
import { groupDigits, sum } from '@flower/domain/money';
import type { AskHead } from '../ledger/invoices/asks';
import type { Fact } from './letterBody';
import { revisionNote, won } from './wording';

// What a request's e-mail, statement and page all say of its rows.

export const KIND_NAMES: Record<AskKind, string> = {
  new: '새로 발행',
  correction: '수정 발행',
  cancellation: '발행 취소',
  check: '발행 확인',
};

const NUMBER_NAMES = { supplierNo: '공급자 등록번호', buyerNo: '공급받는자 등록번호' };

/** Such as `60,000원 → 65,000원`. */
export function amountChange({ before, totalAmount }: AskHead): string {
  return before?.totalAmount && before.totalAmount !== totalAmount
    ? `${won(before.totalAmount)} → ${won(totalAmount)}`
    : won(totalAmount);
}

/** What to do about a row that is in no Hometax file. Each names the net to arrive at, so doing it twice does no harm. */
export function instructions(row: AskHead): string[] {
  const { kind, before, totalAmount } = row;
  if (kind === 'new' || !before) return [];
  const now = billOf(row);
  const difference = totalAmount - before.totalAmount;
  const tasks = {
    correction: `새로 발행하지 말고, 이 달 합계가 ${won(totalAmount)}이 되도록 수정 발행해 주세요.${difference ? ` (차액 ${won(difference)})` : ''}`,
    cancellation: `${won(before.totalAmount)}으로 발행하셨다면 취소해 주세요. 아직이라면 발행하지 마세요.`,
    check: `이 달 합계가 ${won(totalAmount)}이 되게 해 주세요. 이미 발행하셨다면 다시 발행하지 말고, 다른 곳만 고쳐 주세요.`,
  };
  const renumbering = changedNumbers(before, now).map((side) => {
    const numbers = kind === 'cancellation' ? [before[side]] : [before[side], now[side]];
    return `${NUMBER_NAMES[side]}: ${numbers.map((number) => formatBizRegNo(number ?? '')).join(' → ')}`;
  });
  return [tasks[kind], ...renumbering, revisionNote(row)].filter(Boolean);
}

/** How many rows there are of each kind, and what the new ones come to. */
export function kindCounts(rows: AskHead[]): Fact[] {
  return ASK_KINDS.flatMap((kind): Fact[] => {
    const totals = rows.filter((row) => row.kind === kind).map(({ totalAmount }) => totalAmount);
    if (totals.length === 0) return [];
    return [[KIND_NAMES[kind], `${groupDigits(totals.length)}건${kind === 'new' ? ` · ${won(sum(totals))}` : ''}`]];
  });
}

/** Hometax refuses a row without it, and the wholesaler knows her own name. */
export function lacksRepresentative(rows: AskHead[]): string | false {
  return (
    rows.some(({ kind, supplier }) => kind === 'new' && !supplier.representative) &&
    '파일의 공급자 성명 칸이 비어 있어요. 올리기 전에 채워 주세요.'
  );
}

function listRows(rows: AskHead[]): string {
  return rows.map(({ buyer, totalAmount }) => `${buyer.name} ${won(totalAmount)}`).join(', ');
}

/** A file keeps its rows, also one that has since been corrected, closed, or left to its owner's own form. */
export function outdatedInFiles(rows: AskHead[]): string | false {
  const outdated = rows.filter(
    ({ kind, answer, isCurrent, status }) => kind === 'new' && !answer && (!isCurrent || status !== 'requested'),
  );
  return (
    outdated.length > 0 &&
    `요청 뒤에 바뀌었거나 따로 처리하기로 한 건이 파일에 들어 있어요. 두 번 발행되지 않게, 아직 안 올리셨다면 이 줄은 지우고 올려 주세요: ${listRows(outdated)}`
  );
}

/** A file also keeps the rows that she has issued since. */
export function issuedInFiles(rows: AskHead[]): string | false {
  const filed = rows.filter(({ kind }) => kind === 'new');
  const issued = filed.filter(({ answer }) => answer?.isIssued);
  if (issued.length === 0) return false;
  if (issued.length === filed.length) return '파일에 든 건은 모두 발행하셨어요. 또 올리면 두 번 발행돼요.';
  return `이미 발행하신 건도 파일에 들어 있어요. 두 번 발행되지 않게 이 줄은 지우고 올려 주세요: ${listRows(issued)}`;
}
