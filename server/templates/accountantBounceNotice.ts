export function accountantBounceNotice(recipient: string): string {
  return (
    `세무사님께 보낸 계산서 이메일이 반송됐어요. (받는 주소: ${recipient})\n` +
    '설정에서 세무사 이메일 주소를 고치시면 바로 다시 보내 드려요.'
  );
}

export function accountantOurFaultNotice(recipient: string): string {
  return `세무사님께 보낸 계산서 이메일이 저희 쪽 발송 문제로 반송됐어요. (받는 주소: ${recipient})\n주소는 고치지 않으셔도 돼요. 다시 보내려면 이 채팅으로 알려 주세요.`;
}
