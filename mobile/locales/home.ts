import { wording } from './wording';

export const home = wording({
  en: {
    sameDays: 'vs. same days',
    lastMonth: 'vs. last month',
    wholeLastMonth: 'All of last month',
    capture: 'Capture receipts',
    captureHint: 'You shoot, we type it in',
    retake_one: '{{count}} photo to retake',
    retake_other: '{{count}} photos to retake',
    retakeHint: 'Not counted until we can read it',
    retakeTitle: 'Photos to retake',
    scan: 'Scan proxy',
    scanHint: 'Mail us your old receipts and we register them',
  },
  ko: {
    sameDays: '지난달 같은 기간 대비',
    lastMonth: '지난달 전체 대비',
    wholeLastMonth: '지난달 전체',
    capture: '영수증 촬영',
    captureHint: '찍기만 하면 입력해 드려요',
    retake_one: '다시 찍을 사진 {{count}}장',
    retake_other: '다시 찍을 사진 {{count}}장',
    retakeHint: '다시 찍어 주시면 합계에 넣을게요',
    retakeTitle: '다시 찍을 사진',
    scan: '스캔 대행',
    scanHint: '모아 둔 영수증을 보내면 대신 등록해 드려요',
  },
});
