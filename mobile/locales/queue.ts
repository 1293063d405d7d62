import { wording } from './wording';

export const queue = wording({
  en: {},
  ko: {},
});
