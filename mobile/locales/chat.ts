import { wording } from './wording';

export const chat = wording({
  en: {},
  ko: {},
});
