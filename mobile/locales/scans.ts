import { wording } from './wording';

export const scans = wording({
  en: {},
  ko: {},
});
