import type { ProblemTable } from './problem';

export const hometaxListProblems = {
  list_no_header: {
    status: 400,
    en: '{file}This is not Hometax’s list of issued invoices: it has no “{column}” column.',
    ko: '{file}홈택스의 (세금)계산서 목록이 아니에요. “{column}” 열이 없어요.',
  },
  list_no_rows: {
    status: 400,
    en: 'The list has no invoices. Check the period on Hometax and download it again.',
    ko: '목록에 계산서가 없어요. 홈택스에서 조회 기간을 확인하고 다시 내려받아 주세요.',
  },
  list_bad_cell: {
    status: 400,
    en: '{file}Row {row} is damaged: its {column} “{cell}” cannot be read. Send the file as Hometax gave it.',
    ko: '{file}{row}행의 {column} “{cell}” 칸을 읽을 수 없어요. 홈택스에서 받은 파일을 그대로 올려 주세요.',
  },
  list_bad_sum: {
    status: 400,
    en: '{file}In row {row}, 공급가액 and 세액 do not add up to 합계금액. Send the file as Hometax gave it.',
    ko: '{file}{row}행의 공급가액과 세액을 더한 값이 합계금액과 달라요. 홈택스에서 받은 파일을 그대로 올려 주세요.',
  },
  list_rows_disagree: {
    status: 400,
    en: '{file}Row {row} has the approval number of an earlier row, with other contents. Download the list again.',
    ko: '{file}{row}행은 앞서 나온 줄과 승인번호가 같은데 내용이 달라요. 목록을 다시 내려받아 주세요.',
  },
  list_incomplete: {
    status: 400,
    en: '{file}Its rows add up to {rows} won, but its heading says {stated}, so rows are missing or changed. Download it again, and send all its parts together.',
    ko: '{file}줄을 모두 더하면 {rows}원인데 맨 위 합계는 {stated}원이에요. 빠지거나 바뀐 줄이 있으니 다시 내려받고, 나뉜 파일은 함께 올려 주세요.',
  },
  list_other_business: {
    status: 400,
    en: '{file}This is another business’s list: row {row} does not have your registration number, {expected}.',
    ko: '{file}다른 사업자의 목록이에요. {row}행에 내 사업자등록번호({expected})가 없어요.',
  },
  list_not_purchases: {
    status: 400,
    en: '{file}This lists your sales (매출). Download the list of your purchases (매입).',
    ko: '{file}매출 목록이에요. 홈택스에서 매입 목록을 내려받아 주세요.',
  },
  list_not_sales: {
    status: 400,
    en: '{file}This lists your purchases (매입). Download the list of your sales (매출).',
    ko: '{file}매입 목록이에요. 홈택스에서 매출 목록을 내려받아 주세요.',
  },
  list_of_strangers: {
    status: 400,
    en: '{file}This is another business’s list: none of its registration numbers is a wholesaler’s or a shop’s here.',
    ko: '{file}다른 사업자의 목록이에요. 등록된 도매상이나 꽃집의 사업자등록번호가 하나도 없어요.',
  },
} satisfies ProblemTable;
