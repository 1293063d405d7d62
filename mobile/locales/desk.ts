import { wording } from './wording';

export const desk = wording({
  en: {},
  ko: {},
});
