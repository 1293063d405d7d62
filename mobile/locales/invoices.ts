import { wording } from './wording';

export const invoices = wording({
  en: {},
  ko: {},
});
