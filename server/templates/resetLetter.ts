import { RESET_CODE_MINUTES } from '@flower/domain/accounts';
import type { Language } from '@flower/domain/problems';

export function resetLetter(code: string, language: Language): { subject: string; text: string } {
  return language === 'ko'
    ? {
        subject: '[꽃장부] 비밀번호 재설정 인증번호',
        text: `인증번호: ${code}\n\n${RESET_CODE_MINUTES}분 안에 앱에 입력해 주세요. 한 번만 쓸 수 있어요.\n요청한 적이 없다면 이 메일은 무시해도 돼요. 비밀번호는 바뀌지 않아요.\n`,
      }
    : {
        subject: 'Your Flower Ledger password reset code',
        text: `Your code: ${code}\n\nEnter it in the app within ${RESET_CODE_MINUTES} minutes. It works once.\nIf you did not ask for it, ignore this e-mail: your password stays as it is.\n`,
      };
}
