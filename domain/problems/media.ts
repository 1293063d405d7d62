import type { ProblemTable } from './problem';

export const mediaProblems = {
  photo_missing: {
    status: 400,
    en: 'The photo is not on the server. Upload it again.',
    ko: '서버에 사진이 없어요. 다시 올려 주세요.',
  },
  photo_too_many_pixels: {
    status: 413,
    en: 'The photo is larger than 50 megapixels.',
    ko: '사진이 5천만 화소보다 커요.',
  },
  not_a_photo: {
    status: 415,
    en: 'The file is not a JPEG, PNG or WebP photo.',
    ko: 'JPEG, PNG, WebP 사진이 아니에요.',
  },
  photo_damaged: {
    status: 415,
    en: 'The photo is damaged or incomplete.',
    ko: '사진이 손상되었거나 일부만 저장됐어요.',
  },
} satisfies ProblemTable;
