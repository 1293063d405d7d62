import { wording } from './wording';

export const entry = wording({
  en: {},
  ko: {},
});
