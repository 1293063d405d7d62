import { expect, test } from 'vitest';
import { collectReminderDay, numberToDial } from '../collecting';

test.each([
  ['01', '2025-05-01'],
  ['06', '2025-05-01'],
  ['07', '2025-05-07'],
  ['10', '2025-05-07'],
  ['12', '2025-05-12'],
  ['13', undefined],
])('in a month whose 10th is a Saturday, day %s is owed the reminder of %s', (day, owed) => {
  expect(collectReminderDay(`2025-05-${day}`)).toBe(owed);
});

test.each([
  ['010-1234-5678', '01012345678'],
  ['01012345678', '01012345678'],
  ['(02) 535-1234~5', '025351234'],
  ['가게 02.535.1234 010-1234-5678', '025351234'],
  ['+82 10 1234 5678', '+821012345678'],
  ['1588-1234', '15881234'],
  ['가동 12호', undefined],
  [null, undefined],
])('%s is dialled as %s', (phone, number) => {
  expect(numberToDial(phone)).toBe(number);
});
