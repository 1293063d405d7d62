import type { PolicyText } from './text';

export const terms: PolicyText = {
  ko: ({ name, contact }) => [
    [
      '1. 서비스',
      `이 약관은 ${name}(이하 ‘서비스’)의 이용 조건을 정합니다. 회원이 꽃시장 영수증을 찍어 보내면 고객센터가 입력하고, 월별 합계와 도매상 비교를 보여 드리며, 도매상에게 계산서를 받도록 돕습니다.`,
    ],
    [
      '2. 계정',
      [
        '사업자만 가입할 수 있습니다. 고객센터가 사업자등록증을 확인한 뒤에 영수증을 등록할 수 있습니다.',
        '사업자등록번호 하나에 가게 하나만 확인됩니다.',
        '가게 정보는 계산서에 그대로 들어가므로 정확하게 적고, 비밀번호는 다른 사람에게 알리지 마세요.',
        '본인 사업의 실제 거래 자료만 올려야 합니다.',
      ],
    ],
    [
      '3. 영수증과 보고서',
      [
        '영수증은 사람이 보고 입력하므로 틀릴 수 있습니다. 내용을 확인하고, 다르면 앱에서 알려 주세요.',
        '읽을 수 없거나 중복된 영수증은 반려될 수 있습니다.',
        '아직 올리지 못한 사진은 기기에만 있습니다. 그 사이에 앱을 지우면 사진도 없어집니다.',
        '합계와 가격 비교에는 입력이 끝난 영수증만 들어갑니다.',
      ],
    ],
    [
      '4. 계산서와 세금',
      [
        '계산서와 세금계산서는 도매상만 발행할 수 있습니다. 제휴 도매상에는 서비스가 회원을 대신해 발행을 요청하고, 그 밖의 도매상에는 회원이 전달할 양식을 만들어 드립니다.',
        '서비스는 도매상이 기한 안에 발행할 것을 보장하지 않습니다.',
        '서비스는 국세청에 신고하지 않으며 세무 상담을 하지 않습니다. 신고와 증빙 보관은 회원의 책임입니다.',
      ],
    ],
    [
      '5. 스캔 대행',
      '우편으로 보낸 영수증은 스캔한 뒤 신청할 때 고른 대로 돌려드리거나 폐기합니다. 폐기한 종이는 되찾을 수 없습니다.',
    ],
    [
      '6. 회원의 자료와 탈퇴',
      '올린 자료는 회원의 것이며, 서비스는 개인정보 처리방침에 적은 대로만 씁니다. 언제든지 자료를 내려받고 탈퇴할 수 있습니다.',
    ],
    [
      '7. 중단, 변경과 준거법',
      '점검이나 장애로 서비스가 잠시 멈출 수 있습니다. 약관이 바뀌면 앱에서 다시 동의를 구합니다. 이 약관은 대한민국 법을 따르며, 법이 보장하는 회원의 권리를 제한하지 않습니다.',
      `문의: ${contact}`,
    ],
  ],
  en: ({ name, contact }) => [
    [
      '1. The service',
      `These are the terms on which ${name} (“we”) serves you. You photograph your flower-market receipts. Our care team enters them, shows you monthly totals and comparisons of wholesalers, and helps you get your invoices from them.`,
    ],
    [
      '2. Your account',
      [
        'The service is for registered businesses. You can register receipts once the care team has checked your certificate.',
        'One shop is verified for each registration number.',
        'Keep your shop’s details correct, since invoices carry them, and keep your password to yourself.',
        'Send only records of your own business’s real purchases.',
      ],
    ],
    [
      '3. Receipts and reports',
      [
        'People enter your receipts and can make mistakes. Check them, and tell us in the app if one is wrong.',
        'We may reject a receipt that is unreadable or a duplicate.',
        'A photo that has not been uploaded is on your device alone. Removing the app meanwhile removes it too.',
        'Totals and price comparisons count only receipts that have been entered.',
      ],
    ],
    [
      '4. Invoices and tax',
      [
        'Only a wholesaler can issue an invoice. We ask partner wholesalers on your behalf. For the others we fill in a form for you to hand over.',
        'We cannot promise that a wholesaler issues it in time.',
        'We file nothing with the tax office and give no tax advice. Filing, and keeping your evidence, remain your duty.',
      ],
    ],
    [
      '5. Receipts that you mail to us',
      'After scanning, we return or discard the paper, as you chose when you applied. Discarded paper cannot be recovered.',
    ],
    [
      '6. Your records, and leaving',
      'What you send stays yours, and we use it only as the privacy policy says. You can download your records and delete your account at any time.',
    ],
    [
      '7. Interruptions, changes and law',
      'Maintenance or a fault may stop the service for a while. If these terms change, the app asks for your agreement again. They are governed by the law of the Republic of Korea, and limit no right that it gives you.',
      `Contact: ${contact}`,
    ],
  ],
};
