import { wording } from './wording';

export const receipts = wording({
  en: {},
  ko: {},
});
