import { wording } from './wording';

export const capture = wording({
  en: {},
  ko: {},
});
