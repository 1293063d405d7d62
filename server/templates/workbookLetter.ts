import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Notice } from '@flower/domain/chat';
import type { Period } from '@flower/domain/dates';
import type { Mailing } from '@flower/domain/exports';
import type { Shop } from '@flower/domain/shops';
import { letterText, type LetterText } from './letterBody';

const span = ({ from, to }: Period): string => `${from} ~ ${to}`;

export function workbookLetter(shop: Pick<Shop, 'name' | 'bizRegNo' | 'invoiceEmail'>, period: Period): LetterText {
  return letterText(`${shop.name} 매입자료 (${span(period)})`, [
    { lines: [`${shop.name} 사장님의 요청으로 매입자료 엑셀 파일을 보내 드립니다.`] },
    {
      facts: [
        ['사업자등록번호', formatBizRegNo(shop.bizRegNo)],
        ['기간', span(period)],
        ['가게 이메일', shop.invoiceEmail],
      ],
    },
    {
      lines: [
        '가게의 자체 기록이므로 신고 전에 홈택스 자료와 대조해 주세요.',
        '합계에서 빠진 영수증 수는 "안내" 시트에 있습니다. 문의는 가게 이메일로 부탁드립니다.',
      ],
    },
  ]);
}

export function undeliveredWorkbookNotice(mailing: Mailing): Notice {
  const advice =
    mailing.status === 'bounced'
      ? { ko: '주소를 확인하고 다시 보내 주세요.', en: 'Check the address and send it again.' }
      : { ko: '다시 보내거나, 파일을 받아 직접 전달해 주세요.', en: 'Send it again, or download it and pass it on.' };
  return {
    ko: `매입자료(${span(mailing)})가 세무사 이메일(${mailing.recipient})로 전달되지 않았어요. ${advice.ko}`,
    en: `The spreadsheet for ${span(mailing)} did not reach your accountant (${mailing.recipient}). ${advice.en}`,
  };
}
