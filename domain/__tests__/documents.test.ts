import { expect, test } from 'vitest';
import { distinctFileNames, invoiceFileName } from '../documents';

const named = (wholesalerName, revision = 1) =>
  invoiceFileName({ yearMonth: '2026-05', taxType: 'taxable', wholesalerName, revision });

test("a PDF's name is composed Korean, holds no path and fits a file system", () => {
  expect(named('장미상회'.normalize('NFD'), 3)).toBe('2026-05_장미상회_세금계산서_수정2.pdf');
  expect(named('../가동\\12:호?')).toBe('2026-05_가동 12 호_세금계산서.pdf');
  expect(new TextEncoder().encode(named('🌹'.repeat(100), 12)).length).toBeLessThan(240);
});

test('names that a file system would take for one are numbered', () => {
  expect(distinctFileNames(['a.b.pdf', 'A.b.pdf', 'a.b (2).pdf', 'a.b.pdf'])).toEqual([
    'a.b.pdf',
    'A.b (2).pdf',
    'a.b (2) (2).pdf',
    'a.b (3).pdf',
  ]);
});
