import { wording } from './wording';

export const settings = wording({
  en: {},
  ko: {},
});
