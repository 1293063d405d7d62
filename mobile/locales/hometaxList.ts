import { wording } from './wording';

export const hometaxList = wording({
  en: {
    title: 'Compare with Hometax',
    files:
      'Exempt and taxable invoices come as separate files: choose them all at once. You see the result before anything changes.',
    choose: 'Choose files',
    chooseOthers: 'Choose other files',
    apply: 'Apply',
    nothingToApply: 'There is nothing to apply from this list.',
    owner: {
      source: 'Download the list of your purchase (매입) invoices from Hometax, or ask your accountant for it.',
      preview: 'Apply marks the matching invoices that you collect yourself as received: {{number}}.',
      applied: 'Applied. Now marked received: {{number}}.',
    },
    operator: {
      source: 'Use Hometax’s list of a wholesaler’s sales (매출), or of a shop’s purchases (매입).',
      preview:
        'Apply records Hometax’s amounts and approval numbers. Matching invoices ({{number}}) are confirmed, or received if self-issue.',
      applied: 'Applied. Invoices that Hometax confirms: {{number}}.',
    },
    groups: { matched: 'Matching', differing: 'Amount differs', onlyHere: 'Only here', onlyThere: 'Only on Hometax' },
    hints: {
      matched: 'Hometax shows the same amount, after corrections and cancellations.',
      differing: 'Check these with the wholesaler.',
      onlyHere: 'Not issued yet, issued on paper, or outside these files.',
      onlyThere: 'No invoice here goes with these, as with rent or the phone. They are not stored.',
    },
    refused: 'Not applied',
    ours: 'Here',
    listed: 'Hometax',
    withVat: '{{total}} (VAT {{vat}})',
    noNumber: 'It cannot be matched until the care team has this wholesaler’s registration number.',
  },
  ko: {
    title: '홈택스와 맞춰 보기',
    files: '계산서와 세금계산서는 파일이 따로예요. 한 번에 모두 골라 주세요. 반영하기 전에 결과를 먼저 보여 드려요.',
    choose: '파일 선택',
    chooseOthers: '다른 파일 선택',
    apply: '반영하기',
    nothingToApply: '이 목록에서 반영할 것은 없어요.',
    owner: {
      source: '홈택스에서 매입 (세금)계산서 목록을 내려받거나, 세무사에게 받아 주세요.',
      preview: '반영하면 직접 받는 계산서 중 금액이 맞는 {{number}}건을 받음으로 표시해요.',
      applied: '반영했어요. {{number}}건이 받음으로 표시돼 있어요.',
    },
    operator: {
      source: '홈택스에서 받은 도매상의 매출 목록이나 꽃집의 매입 목록을 골라 주세요.',
      preview:
        '반영하면 홈택스의 금액과 승인번호를 기록해요. 금액이 맞는 {{number}}건은 확인됨으로, 직접 수령분은 받음으로 표시해요.',
      applied: '반영했어요. 홈택스로 확인된 계산서는 {{number}}건이에요.',
    },
    groups: { matched: '금액 맞음', differing: '금액 다름', onlyHere: '앱에만 있음', onlyThere: '홈택스에만 있음' },
    hints: {
      matched: '수정과 취소까지 더한 홈택스 금액과 같아요.',
      differing: '도매상에 확인해 주세요.',
      onlyHere: '아직 발행 전이거나, 종이로 받았거나, 이 파일에 없는 기간이에요.',
      onlyThere: '임대료나 통신비처럼 앱에 계산서가 없는 거래예요. 저장하지 않아요.',
    },
    refused: '반영하지 못함',
    ours: '앱',
    listed: '홈택스',
    withVat: '{{total}} (부가세 {{vat}})',
    noNumber: '고객센터에 이 도매상의 사업자등록번호가 등록돼야 맞춰 볼 수 있어요.',
  },
});
