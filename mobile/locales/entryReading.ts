import { wording } from './wording';

/** The part of the entry screen's wording that is about checking a machine's reading. */
export const entryReading = wording({
  en: {
    suggested: 'Read by machine',
    doubtful: 'Read by machine, with doubt',
    typeSum: 'Dashed values were read by machine. Check them, and type the sum from the paper.',
    clear: 'Clear the reading',
    fill: 'Fill in the reading',
    dispute: {
      wholesalerId: 'The paper reads as {{read}}, but the owner chose {{given}}.',
      purchaseDate: 'The paper reads as {{read}}, but the receipt is dated {{given}}, in another month.',
    },
    keepGiven: 'Leave it',
    takeRead: 'Follow the paper',
    runnerUp: 'Line {{number}} may read {{other}}, not {{read}}. The lines would then add up.',
    takeOther: 'Make it {{other}}',
    without: 'Without line {{number}} ({{read}}), the lines would add up.',
  },
  ko: {
    suggested: '자동으로 읽은 값',
    doubtful: '자동으로 읽었지만 확실하지 않은 값',
    typeSum: '점선 칸은 자동으로 읽은 값이에요. 확인하고, 영수증에 적힌 합계를 입력해 주세요.',
    clear: '읽은 값 지우기',
    fill: '읽은 값 채우기',
    dispute: {
      wholesalerId: '도매상이 달라요. 영수증: {{read}}, 사장님 선택: {{given}}',
      purchaseDate: '날짜의 달이 달라요. 영수증: {{read}}, 등록된 날짜: {{given}}',
    },
    keepGiven: '그대로 두기',
    takeRead: '영수증대로',
    runnerUp: '{{number}}번째 줄은 {{read}}이 아니라 {{other}}일 수 있어요. 그러면 합계가 맞아요.',
    takeOther: '{{other}}으로',
    without: '{{number}}번째 줄({{read}})을 빼면 합계가 맞아요.',
  },
});
