export function accountantBounceNotice(recipient: string): string {
  return (
    `세무사님께 보낸 계산서 이메일이 반송됐어요. (받는 주소: ${recipient})\n` +
    '설정에서 세무사 이메일 주소를 고치시면 바로 다시 보내 드려요.'
  );
}
