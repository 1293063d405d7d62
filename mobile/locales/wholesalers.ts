import { wording } from './wording';

export const wholesalers = wording({
  en: {},
  ko: {},
});
