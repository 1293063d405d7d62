import type { ProblemTable } from './problem';

export const chatProblems = {
  message_id_taken: { status: 409, en: 'This message id is already in use.', ko: '이미 사용 중인 메시지 번호예요.' },
} satisfies ProblemTable;
