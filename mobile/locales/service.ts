import { wording } from './wording';

export const service = wording({
  en: {
    title: 'The service at a glance',
    oldest: 'Oldest waiting receipt',
    noneWaiting: 'None',
    underMinute: 'Under 1 min',
    pace: 'From photo to entry',
    median: '{{time}} (median of {{number}})',
    noneEntered: 'No entry in {{days}} days',
    sending: 'Outgoing mail',
    bounceReader: 'Bounce reader',
    states: { off: 'Not set up', starting: 'Starting', working: 'Working', paused: 'Paused', failing: 'Failing' },
  },
  ko: {
    title: '서비스 현황',
    oldest: '가장 오래 기다린 영수증',
    noneWaiting: '없음',
    underMinute: '1분 미만',
    pace: '사진 접수부터 입력까지',
    median: '{{time}} ({{number}}건 중앙값)',
    noneEntered: '{{days}}일간 입력 없음',
    sending: '메일 발송',
    bounceReader: '반송 메일 확인',
    states: { off: '설정 안 됨', starting: '시작 중', working: '정상', paused: '멈춤', failing: '오류' },
  },
});
