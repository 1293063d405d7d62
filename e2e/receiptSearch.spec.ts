import { addWholesaler, enteredReceipt, entryBody, uploadedReceipt } from '../server/__tests__/support/client';
import { accessibilityFaults } from './support/accessibility';
import { cutApi, rows } from './support/capture';
import { button, expect, field, test } from './support/fixtures';

const headings = (page) => page.getByTestId('day-heading');
const summary = (page) => page.getByTestId('list-summary');

async function mayPurchases(operator, owner) {
  const wholesaler = await addWholesaler(operator);
  const enter = (purchaseDate, bought) =>
    enteredReceipt(operator, owner, {
      wholesalerId: wholesaler.id,
      purchaseDate,
      lines: Object.entries(bought).map(([itemName, amount]) => ({ itemName, amount })),
    });
  await enter('2024-05-01', { 튤립: 7000, 작약: 8000 });
  await enter('2024-05-03', { 수국: 12_000 });
  await enter('2024-05-03', { 작약: 30_000, 유칼립투스: 5000, 리시안셔스: 9000 });
  await uploadedReceipt(owner, {
    purchaseDate: '2024-05-03',
    note: '카드로 결제',
    unlistedWholesaler: '골목 끝 할머니',
  });
  return wholesaler;
}

test('one box finds an item, a wholesaler, a note or an amount, and says how far it got with no signal', async ({
  open,
  owner,
  operator,
}) => {
  const wholesaler = await mayPurchases(operator, owner);
  const page = await open(owner, '/receipts', { locale: 'ko-KR' });
  await expect(rows(page)).toHaveText([/골목 끝 할머니.*카드로 결제/, /작약 외 2건/, /수국/, /튤립 외 1건/]);
  await expect(headings(page)).toHaveText([/5월 3일.*처리 중 1건.*56,000원/, /5월 1일.*15,000원/]);

  const box = field(page, '영수증 검색');
  await box.click();
  const ime = await page.context().newCDPSession(page);
  const compose = (text) => ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  for (const stage of ['ㅈ', '자', '작']) await compose(stage);
  await ime.send('Input.insertText', { text: '작' });
  for (const stage of ['ㅇ', '야']) await compose(stage);
  // The answer comes while the syllable is still open.
  await expect(summary(page)).toContainText(/2건.*59,000원/);
  await compose('약');
  await ime.send('Input.insertText', { text: '약' });
  await expect(box).toHaveValue('작약');
  await expect(rows(page)).toHaveText([/작약 외 2건/, /작약 외 1건/]);
  await expect(headings(page)).toHaveText([/44,000원/, /15,000원/]);
  expect(await accessibilityFaults(page)).toEqual([]);

  await box.fill(wholesaler.name);
  await expect(summary(page)).toContainText(/3건.*71,000원/);
  await box.fill('9,000');
  await expect(rows(page)).toHaveText([/44,000원/]);
  await box.fill('해바라기');
  await expect(page.getByText('검색 결과가 없어요')).toBeVisible();

  const reconnect = await cutApi(page);
  await box.fill('ㅋㄷ');
  await expect(rows(page)).toHaveText([/카드로 결제/]);
  await expect(page.getByText(/^오프라인이라/)).toBeVisible();
  await box.fill('유칼립투스');
  await expect(button(page, '다시 시도')).toBeVisible();
  await expect(page.getByText('검색 결과가 없어요')).toHaveCount(0);
  await reconnect();
  await button(page, '다시 시도').click();
  await expect(rows(page)).toHaveText([/유칼립투스 외 2건/]);
  await expect(page.getByText(/^오프라인이라/)).toHaveCount(0);
  await button(page, '검색어 지우기').click();
  await expect(rows(page)).toHaveCount(4);
});

test('the list behind a figure gives its period, count and total', async ({ open, owner, operator }) => {
  await mayPurchases(operator, owner);
  const page = await open(owner, '/receipt-list?status=counted&month=2024-05');
  await expect(summary(page)).toHaveText('May 2024 · 3 receipts₩71,000');
  await page.goto('/app/receipt-list?from=2024-05-02&to=2024-05-09');
  await expect(summary(page)).toHaveText('2 May – 9 May 2024 · 3 receipts₩56,000Not in the total: 1 processing');
});

test('a backdated photo stays in view until it is entered', async ({ open, owner, operator }) => {
  const photoUrl = await owner.upload();
  await Promise.all(Array.from({ length: 51 }, () => uploadedReceipt(owner, { photoUrl })));
  const page = await open(owner, '/capture');
  await button(page, 'Take photo').click();
  await button(page, 'Today').click();
  await field(page, 'Purchase date').and(page.locator('input')).fill('2024-03-05');
  await button(page.getByRole('dialog'), 'Done').click();
  const reconnect = await cutApi(page);
  await button(page, 'Keep').click();
  await button(page, 'Done').click();
  const row = rows(page).filter({ hasText: '5 Mar 2024' });
  await expect(row).toContainText('Uploading');
  const listed = page.waitForResponse(/\/receipts\?.*status=uploaded/);
  await reconnect();
  const [{ id }] = (await (await listed).json()).items;
  await owner.patch(`/receipts/${id}`, { note: 'Late' });
  await expect(row).toContainText(/Processing.*Late/);
  await expect(row).toBeInViewport();
  await expect(page.getByText('Newly added')).toBeInViewport();
  const wholesalerId = (await addWholesaler(operator)).id;
  await operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId, purchaseDate: '2024-03-05' }));
  await expect(page.getByText('Newly added')).toHaveCount(0);
});
