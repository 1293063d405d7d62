import { wording } from './wording';

export const auth = wording({
  en: {},
  ko: {},
});
