import { RESET_CODE_MINUTES } from '@flower/domain/accounts';
import { WHAT_STAYS } from './deleteAccount';
import type { PolicyText } from './text';

export const privacy: PolicyText = {
  ko: ({ name, contact, officer, processors }) => [
    [
      '1. 처리 목적',
      `${name}(이하 ‘서비스’)에서는 사업자 확인, 영수증 입력, 보고서 작성, 계산서 요청과 발송, 상담을 위해 개인정보를 처리합니다. 정보를 팔거나 광고에 쓰지 않습니다.`,
    ],
    [
      '2. 저장하는 항목',
      [
        '계정: 이메일, 비밀번호의 해시값, 가입 시각, 동의한 버전과 시각',
        '가게: 상호, 대표자, 사업자등록번호, 사업자등록증 사진, 계산서 받을 이메일. 선택 항목은 주소, 업태, 종목, 세무사 이메일입니다.',
        '영수증: 사진, 날짜, 도매상, 품목과 금액, 증빙 종류, 메모, 수정 요청과 변경 이력. 사진의 위치 정보는 저장하지 않습니다.',
        '계산서: 내용과 PDF, 도장 받은 종이의 사진, 도매상의 답변, 앱에서 전화·공유를 누른 시각, 이메일 발송 기록',
        '상담과 스캔 대행: 메시지와 사진, 신청 내용, 반송 주소',
        '도매상: 상호, 시장, 사업자등록번호, 대표자, 주소, 업태, 종목, 전화번호, 이메일',
        '오류 보고: 앱 버전, 플랫폼, 화면 이름, 오류의 종류와 코드 위치. 계정이나 입력한 글은 들어가지 않습니다.',
      ],
      '입력을 돕기 위해 서비스의 서버에서 프로그램이 영수증 글자를 읽을 수 있습니다. 이를 위해 사진을 외부로 보내지 않으며, 저장은 언제나 사람이 합니다. 대조하려고 올린 홈택스 목록 파일은 보관하지 않습니다.',
    ],
    [
      '3. 보유 기간',
      [
        '계정, 가게, 영수증, 상담, 스캔 대행: 탈퇴할 때까지',
        '로그인 상태: 로그아웃할 때까지, 또는 마지막 사용 후 30일',
        `비밀번호 인증번호: 해시값으로만 저장하며 ${RESET_CODE_MINUTES}분 동안 유효`,
        '시도 횟수를 제한하는 데 쓰는 IP 주소와 이메일: 해시값으로 2시간 이내',
        '올린 뒤 어디에도 쓰지 않은 사진: 약 7일',
        '프로그램이 읽은 글자: 영수증을 처리한 뒤 하루 정도까지',
        '반송 확인에 쓰는 메일 식별 번호: 45일',
      ],
      '탈퇴한 뒤에도 남는 것은 다음과 같습니다.',
      WHAT_STAYS.ko,
    ],
    [
      '4. 정보를 받는 사람',
      [
        '고객센터는 업무를 위해 회원의 자료를 봅니다. 다른 가게는 볼 수 없습니다.',
        '거래한 제휴 도매상은 계산서 발행을 위해 상호, 대표자, 사업자등록번호, 주소, 업태, 종목, 계산서 이메일과 그 도매상에서 산 내역(날짜, 품목, 금액, 영수증 사진)을 받습니다. 이메일, 파일, 링크로 전달하며, 링크는 가진 사람이면 로그인 없이 열 수 있고 마지막으로 보낸 뒤 45일이 지나면 닫힙니다. 도매상은 이 정보를 국세청 홈택스에 입력하고 자신의 세무 기록으로 보관합니다.',
        '그 밖의 도매상은 회원이 직접 전달한 양식으로만 정보를 받습니다.',
        '세무사 이메일을 적어 두면 회원에게 보내는 계산서 이메일의 사본과, 회원이 보내기를 누른 매입 자료가 그 주소로 갑니다. 설정에서 주소를 지우면 더 보내지 않습니다.',
      ],
      '이 밖에는 법령이 요구할 때만 제공합니다. 동의를 거부할 수 있지만, 계산서 발행에 꼭 필요한 정보이므로 동의 없이는 앱에서 새로 가입할 수 없습니다.',
    ],
    [
      '5. 처리 위탁',
      '서버, 파일 보관, 이메일 발송을 맡은 업체가 있으면 그 업체가 서비스를 대신해 정보를 처리합니다.',
      `수탁 업체: ${processors}`,
    ],
    [
      '6. 파기',
      '기간이 끝나거나 탈퇴하면 데이터베이스의 기록과 저장된 파일을 삭제합니다. 우편으로 받은 종이는 회원이 고른 대로 돌려드리거나 폐기합니다.',
    ],
    [
      '7. 기기에 저장하는 것과 보호 조치',
      '기기에는 로그인 정보, 앱 설정, 최근에 본 자료, 아직 보내지 못한 사진과 메시지를 저장하며, 아이폰 백업에 포함될 수 있습니다. 쿠키나 광고·분석 도구는 쓰지 않습니다. 비밀번호와 로그인 토큰은 서버에 해시값으로만 저장하고, 사진과 문서는 로그인하거나 위의 링크가 있어야 열립니다.',
    ],
    [
      '8. 회원의 권리와 문의',
      '앱에서 언제든지 자료를 보고 내려받고, 가게 정보를 고치고, 탈퇴할 수 있습니다. 그 밖의 열람, 정정, 삭제, 처리 정지와 동의 철회는 아래로 요청해 주세요.',
      [`개인정보 보호책임자: ${officer}`, `문의: ${contact}`],
      '개인정보침해 신고센터(국번 없이 118)에도 상담할 수 있습니다. 이 방침이 바뀌면 앱에서 다시 동의를 구합니다.',
    ],
  ],
  en: ({ name, contact, officer, processors }) => [
    [
      '1. Why we use your data',
      `${name} (“we”) uses personal data to verify your business, enter your receipts, make your reports, request and send invoices, and answer you. We do not sell it or use it for advertising.`,
    ],
    [
      '2. What we store',
      [
        'Account: your e-mail, a hash of your password, when you signed up, and each version that you agreed to, with its time.',
        'Shop: its name, representative, registration number, certificate photo and invoice e-mail. Its address, business type and item, and your accountant’s e-mail are optional.',
        'Receipts: photos, dates, wholesalers, items and amounts, the kind of evidence, notes, your requests for correction and the history of changes. A photo’s location data is not stored.',
        'Invoices: their contents and PDFs, photos of stamped paper, wholesalers’ answers, when you pressed call or share, and the record of e-mail sent.',
        'Chat and scan requests: messages and photos, what you applied for, and your return address.',
        'Wholesalers: name, market, registration number, representative, address, business type and item, phone and e-mail.',
        'Crash reports: the app’s version, the platform, the screen’s name, the kind of error and its place in our code. They hold no account and nothing that you typed.',
      ],
      'To help with entry, a program on our own server may read the words on a receipt. The photo is sent nowhere for this, and a person always saves the entry. A Hometax list that you upload for comparison is not kept.',
    ],
    [
      '3. For how long',
      [
        'Account, shop, receipts, chat and scan requests: until you delete your account.',
        'A sign-in: until you sign out, or 30 days after its last use.',
        `A password reset code: stored only as a hash, and valid for ${RESET_CODE_MINUTES} minutes.`,
        'IP addresses and e-mails, for limiting repeated attempts: as hashes, for under two hours.',
        'A photo that was uploaded and never used: about 7 days.',
        'Words read by the program: up to about a day after the receipt is dealt with.',
        'The ids by which we recognise returned mail: 45 days.',
      ],
      'These outlive your account:',
      WHAT_STAYS.en,
    ],
    [
      '4. Who receives it',
      [
        'The care team sees your records in order to do its work. Other shops cannot.',
        'A partner wholesaler that you bought from receives, in order to issue your invoice, your shop’s name, representative, registration number, address, business type and item and invoice e-mail, and your purchases from that wholesaler: dates, items, amounts and receipt photos. They go by e-mail, file or link. Whoever holds the link can open it without signing in, until 45 days after it was last sent. The wholesaler enters the details in the tax office’s Hometax, and keeps them as its own tax records.',
        'Any other wholesaler receives only the form that you hand over yourself.',
        'If you give an accountant’s e-mail, it receives a copy of each invoice that we e-mail you, and the purchase records that you choose to send. Remove the address in Settings to stop this.',
      ],
      'Anyone else receives it only where the law demands. You may refuse to agree, but no invoice can be issued without these details, so you cannot then sign up in the app.',
    ],
    [
      '5. Processors',
      'Any company that hosts our server, stores our files or carries our e-mail handles the data on our behalf.',
      `Processors: ${processors}`,
    ],
    [
      '6. Destruction',
      'When its time is up or you delete your account, we delete the database records and the stored files. Paper that you mailed to us is returned or discarded, as you chose.',
    ],
    [
      '7. Your device, and safeguards',
      'Your device holds your sign-in, preferences, records that you recently saw, and photos and messages not yet sent. An iPhone’s backup may include them. We use no cookies, and no advertising or analytics tools. Our server stores passwords and sign-in tokens only as hashes. Photos and documents open only with a sign-in or the link described above.',
    ],
    [
      '8. Your rights, and whom to ask',
      'In the app you can at any time see and download your records, correct your shop’s details and delete your account. For any other access, correction or erasure, to stop processing or to withdraw your agreement, ask us:',
      [`Privacy officer: ${officer}`, `Contact: ${contact}`],
      'You can also call Korea’s privacy infringement report centre on 118. If this policy changes, the app asks for your agreement again.',
    ],
  ],
};
