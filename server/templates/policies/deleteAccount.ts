import type { Language } from '@flower/domain/problems';
import type { PolicyText } from './text';

/** What outlives an account. The privacy policy says it in the same words. */
export const WHAT_STAYS: Record<Language, string[]> = {
  ko: [
    '발행되었거나 수령·취소 처리된 계산서는 수정 이력, PDF와 함께 세무 기록으로 남습니다. 여기에는 당시의 상호, 대표자, 사업자등록번호, 주소, 업태, 종목, 계산서 이메일과 거래 날짜·품목·금액이 들어 있습니다. 자동으로 삭제되는 기한은 없습니다.',
    '도매상에 발행을 요청한 계산서는 이미 발행되었을 수 있으므로 요청한 내용 그대로 남고, 그 도매상이 받은 링크와 파일에도 남습니다. 영수증 사진은 삭제됩니다.',
    '도매상에 아직 알리지 못한 수정이나 취소가 있으면, 고객센터가 도매상에 알릴 때까지 그 계산서의 마지막 영수증 합계를 남겨 둡니다.',
    '스캔 대행 원본을 돌려받기로 했다면 상호, 대표자 이름, 반송 주소와 진행 단계를 남겨 두었다가, 고객센터가 발송했거나 보낼 원본이 없음을 확인하면 삭제합니다.',
    '탈퇴 전에 만든 백업에는 그 백업을 폐기할 때까지 자료가 남습니다.',
    '이미 보낸 이메일과 도매상이나 세무사가 받은 자료는 회수할 수 없습니다.',
  ],
  en: [
    'Invoices that were issued, received or cancelled stay as tax records, with their revisions and PDFs. They hold your shop’s name, representative, registration number, address, business type and item and invoice e-mail as they then were, and the dates, items and amounts of the purchases. They are not deleted automatically after any period.',
    'An invoice that we have asked a wholesaler for may already be issued, so it too stays as it was asked for, also behind that wholesaler’s link and in its files. Its receipt photos are deleted.',
    'If a correction or cancellation had not yet gone to the wholesaler, the last total of that invoice’s receipts stays until the care team has told the wholesaler.',
    'If you asked for mailed-in paper back, your shop’s name, its representative, the return address and how far the request had come stay until the care team confirms that the paper is posted, or that it has none. Then they are erased.',
    'A backup made before the deletion holds your records until that backup is destroyed.',
    'E-mail already sent, and whatever a wholesaler or your accountant has received, cannot be called back.',
  ],
};

export const deleteAccount: PolicyText = {
  ko: ({ contact }) => [
    [
      '탈퇴하는 방법',
      [
        '앱에 로그인합니다. 앱이 없으면 이 사이트의 첫 화면에서 로그인해도 됩니다.',
        '설정에서 ‘회원 탈퇴’를 누릅니다. 사업자 확인 전이라면 첫 화면 아래쪽에 있습니다.',
        '세무 자료는 5년 동안 보관해야 하므로, 같은 창에서 먼저 내려받습니다.',
        '확인란을 선택하고 ‘탈퇴하기’를 누릅니다. 되돌릴 수 없습니다.',
      ],
      '비밀번호를 잊었다면 로그인 화면에서 새로 정할 수 있습니다.',
      `문의: ${contact}`,
    ],
    [
      '삭제되는 것',
      '계정은 바로 닫히고 모든 기기에서 로그아웃됩니다. 아래 자료도 곧바로 지우며, 양이 많으면 몇 분이 걸립니다.',
      [
        '로그인 이메일, 비밀번호, 동의 기록, 가게 정보와 사업자등록증',
        '모든 영수증과 사진, 품목, 메모, 요청도 발행도 하지 않은 계산서',
        '상담 내용, 스캔 대행 신청(반송에 필요한 정보는 아래 참고), 이메일 발송 기록',
      ],
      '탈퇴한 기기에서 아직 올리지 못한 사진도 지웁니다. 다른 기기에 남은 사진은 그 기기에서 앱이나 사이트 데이터를 지우면 없어집니다.',
    ],
    ['남는 것', WHAT_STAYS.ko],
  ],
  en: ({ contact }) => [
    [
      'How to delete it',
      [
        'Sign in to the app. Without the app, sign in on this site’s first page.',
        'In Settings, choose “Delete account”. Until your shop is verified, it is at the foot of the first screen.',
        'Tax records must be kept for five years, so download yours first, from the same sheet.',
        'Tick the box and choose “Delete for good”. This cannot be undone.',
      ],
      'If you have forgotten your password, set a new one from the sign-in screen.',
      `Contact: ${contact}`,
    ],
    [
      'What is deleted',
      'The account closes at once, and every device is signed out. These are erased straight away, which takes some minutes for a large shop:',
      [
        'Your sign-in e-mail, password, record of agreement, shop profile and certificate',
        'Every receipt, photo, line and note, and invoices that were neither asked for nor issued',
        'Your chat, scan requests (but for what returning your paper needs, below), and the record of e-mail sent to you',
      ],
      'Photos still waiting on the device that you delete from are erased too. Those on another device go when you remove the app, or the site’s data, there.',
    ],
    ['What stays', WHAT_STAYS.en],
  ],
};
