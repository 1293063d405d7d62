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
    en: 'The file is not a photo (JPEG, PNG, WebP, HEIC or TIFF) or a PDF.',
    ko: '사진(JPEG, PNG, WebP, HEIC, TIFF)이나 PDF 파일이 아니에요.',
  },
  photo_damaged: {
    status: 415,
    en: 'The photo is damaged or incomplete.',
    ko: '사진이 손상되었거나 일부만 저장됐어요.',
  },
  file_lost: {
    status: 500,
    en: 'The server cannot find this file. Please tell the care team.',
    ko: '서버에서 파일을 찾지 못했어요. 고객센터에 알려 주세요.',
  },
  file_damaged: {
    status: 415,
    en: 'The file is damaged or incomplete.',
    ko: '파일이 손상되었거나 일부만 저장됐어요.',
  },
  file_locked: {
    status: 415,
    en: 'The file is locked with a password. Open it, and send a screenshot or a copy with no password.',
    ko: '비밀번호가 걸린 파일이에요. 파일을 열어 화면을 캡처하거나 비밀번호 없이 저장해서 올려 주세요.',
  },
  file_too_many_pages: {
    status: 413,
    en: 'There are more than {pages} pages. Send them in parts.',
    ko: '{pages}쪽이 넘어요. 나눠서 올려 주세요.',
  },
  file_too_complex: {
    status: 413,
    en: 'The file takes too much time or memory to open. Send fewer pages, or a screenshot.',
    ko: '파일이 너무 무거워서 열 수 없어요. 쪽수를 줄이거나 화면을 캡처해서 올려 주세요.',
  },
} satisfies ProblemTable;
