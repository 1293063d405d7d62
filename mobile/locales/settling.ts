import { wording } from './wording';

/** How the desk brings one invoice to an end: issuing it, settling a difference, recording a cancellation. */
export const settling = wording({
  en: {
    word: {
      wholesaler: 'The wholesaler says that it issued {{amount}}.',
      hometax: 'Hometax’s list shows {{amount}}.',
      operator: 'An operator stated that {{amount}} was issued.',
      owner: 'The owner says that she received {{amount}}.',
      heldOff: 'The wholesaler’s book says {{amount}}, and it has not issued that.',
      ours: 'The receipts come to {{total}}.',
      otherVat:
        'Its VAT is {{listed}}, but the receipts’ is {{ours}}. No request says so: agree it with the wholesaler by phone.',
    },
    held: 'A total of 0 or less goes in no request. Agree it with the wholesaler by phone, then record what it did.',
    issue: {
      title: 'Mark issued',
      state: 'Issue on my own statement',
      unconfirmed:
        'The wholesaler has not confirmed this. Go on only if you know that it was issued: it is recorded as your statement.',
      neverAsked:
        'The wholesaler was never asked for this. Go on only if you know that it was issued: it is recorded as your statement.',
      drift: 'Its VAT is {{amount}} off a tenth of the supply amount, which other programs may refuse.',
      waiting: 'Newer receipts that are not on this invoice yet: {{count, number}}.',
      whichAmount: 'The total changed after it went out. Which amount was issued?',
      totalNow: '{{amount}} (now)',
      totalEarlier: '{{amount}} (earlier)',
      whichNumber: 'A registration number changed after it went out. Under which was it issued?',
      under: { earlier: 'The earlier number', current: 'The number now' },
      closes: 'Once issued, its amount and receipts can change only by a revision.',
      correctionFollows: 'If it was the earlier one, that goes on record and a correction opens.',
      approvalNo: 'Approval number (optional)',
      approvalHint: 'The 24 characters from Hometax, which begin with a date.',
      done: 'Marked issued.',
      reopened: 'Recorded. The wholesaler still has to issue a correction.',
    },
    settle: {
      title: 'Settle the difference',
      theirs: 'If the wholesaler is right',
      correctReceipts:
        'Correct the receipts. If it has issued that amount, the invoice is then confirmed; if not, come back here.',
      reviseFirst: 'Revise this invoice, then correct its receipts.',
      showReceipts: 'See the receipts',
      ours: 'If the receipts are right',
      issuedSoFar: 'Issued so far (won)',
      issuedHint: '0 if nothing. The wholesaler is to bring this to the receipts’ total.',
      note: 'Note for the history (optional)',
      keep: 'Keep the receipts’ total',
      done: 'Settled.',
      sendNext: 'Settled. Send requests to tell the wholesaler.',
    },
    void: {
      notice:
        'No receipt is left on this invoice, but it went to the wholesaler, which must cancel whatever it issued.',
      action: 'Record the cancellation',
      question: 'Has the wholesaler cancelled it?',
      statement: 'Go on only if you know that it was cancelled, or never issued. It is recorded under your name.',
      notYet: 'Not yet',
    },
  },
  ko: {
    word: {
      wholesaler: '도매상이 {{amount}}으로 발행했다고 답했어요.',
      hometax: '홈택스 목록에는 {{amount}}으로 나와요.',
      operator: '담당자가 {{amount}} 발행을 직접 확인했다고 기록했어요.',
      owner: '사장님이 {{amount}}으로 받았다고 했어요.',
      heldOff: '도매상 장부에는 {{amount}}이고, 그 금액으로는 아직 발행하지 않았어요.',
      ours: '영수증 합계는 {{total}}이에요.',
      otherVat:
        '세액이 {{listed}}인데 영수증 세액은 {{ours}}이에요. 발행 요청에는 나오지 않으니 도매상과 전화로 맞춰 주세요.',
    },
    held: '합계가 0원 이하면 요청에 넣지 않아요. 도매상과 전화로 정한 뒤 결과를 기록해 주세요.',
    issue: {
      title: '발행 완료로 표시',
      state: '내 확인으로 발행 완료',
      unconfirmed:
        '도매상이 확인해 주지 않은 내용이에요. 발행된 것을 직접 확인했을 때만 진행해 주세요. 내 이름으로 기록돼요.',
      neverAsked: '도매상에 요청한 적이 없어요. 발행된 것을 직접 확인했을 때만 진행해 주세요. 내 이름으로 기록돼요.',
      drift: '세액이 공급가액의 10%와 {{amount}} 달라요. 다른 프로그램에서 받지 않을 수 있어요.',
      waiting: '새로 입력된 영수증 {{count, number}}장이 아직 이 계산서에 들어 있지 않아요.',
      whichAmount: '전달한 뒤에 합계가 바뀌었어요. 어느 금액으로 발행됐나요?',
      totalNow: '{{amount}} (지금)',
      totalEarlier: '{{amount}} (이전)',
      whichNumber: '전달한 뒤에 사업자등록번호가 바뀌었어요. 어느 번호로 발행됐나요?',
      under: { earlier: '이전 번호', current: '지금 번호' },
      closes: '발행 완료 후에는 수정 발행으로만 금액과 영수증을 바꿀 수 있어요.',
      correctionFollows: '이전 내용으로 발행됐다면 그대로 기록하고 수정 건을 새로 열어요.',
      approvalNo: '승인번호 (선택)',
      approvalHint: '날짜로 시작하는 홈택스 승인번호 24자리',
      done: '발행 완료로 표시했어요.',
      reopened: '기록했어요. 도매상에서 수정 발행을 받아야 해요.',
    },
    settle: {
      title: '금액 차이 정리',
      theirs: '도매상이 맞다면',
      correctReceipts:
        '영수증을 고쳐 주세요. 도매상이 그 금액으로 발행했다면 바로 확인되고, 발행 전이면 여기서 마저 정리해요.',
      reviseFirst: '수정 발행으로 계산서를 다시 연 뒤 영수증을 고쳐 주세요.',
      showReceipts: '영수증 보기',
      ours: '영수증이 맞다면',
      issuedSoFar: '지금까지 발행된 금액 (원)',
      issuedHint: '발행 전이면 0이에요. 도매상이 이 금액을 영수증 합계에 맞춰야 해요.',
      note: '이력에 남길 메모 (선택)',
      keep: '영수증 합계로 정하기',
      done: '정리했어요.',
      sendNext: '정리했어요. 발행 요청을 보내 도매상에 알려 주세요.',
    },
    void: {
      notice: '도매상에 전달한 뒤 영수증이 모두 빠졌어요. 도매상이 발행했다면 취소해야 해요.',
      action: '취소 완료로 기록',
      question: '도매상이 취소했나요?',
      statement: '취소했거나 발행한 적이 없다는 것을 확인했을 때만 진행해 주세요. 내 이름으로 기록돼요.',
      notYet: '아직이에요',
    },
  },
});
