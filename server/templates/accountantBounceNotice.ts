import type { Notice } from '@flower/domain/chat';

export function accountantBounceNotice(recipient: string): Notice {
  return {
    ko:
      `세무사님께 보낸 계산서 이메일이 반송됐어요. (받는 주소: ${recipient})\n` +
      '설정에서 세무사 이메일 주소를 고치시면 바로 다시 보내 드려요.',
    en:
      `An invoice that we e-mailed to your accountant came back. (To: ${recipient})\n` +
      'Correct your accountant’s address in Settings, and we will send it again at once.',
  };
}

export function accountantOurFaultNotice(recipient: string): Notice {
  return {
    ko:
      `세무사님께 보낸 계산서 이메일이 저희 쪽 발송 문제로 반송됐어요. (받는 주소: ${recipient})\n` +
      '주소는 고치지 않으셔도 돼요. 다시 보내려면 이 채팅으로 알려 주세요.',
    en:
      `An invoice that we e-mailed to your accountant came back through a fault of ours. (To: ${recipient})\n` +
      'You need not change the address. Tell us here if you want it sent again.',
  };
}
