import { PRESET_REASONS } from '@flower/domain/rejections';
import { readFile } from 'node:fs/promises';
import { addWholesaler, enteredReceipt, entryBody, uploadedReceipt } from '../server/__tests__/support/client';
import { accessibilityFaults } from './support/accessibility';
import { cutApi, radio, receiptsOf, rows } from './support/capture';
import { drawPad } from './support/drawnPad';
import { button, expect, field, test, text } from './support/fixtures';

const KOREAN = { locale: 'ko-KR' };

async function duplicateOf({ id }, owner, operator) {
  const copy = await uploadedReceipt(owner);
  const rejectReason = PRESET_REASONS.duplicate.en;
  return operator.post(`/receipts/${copy.id}/reject`, { duplicate: true, duplicateOf: id, rejectReason });
}

/** Presses a sheet's button with no signal, and again once that is back. */
async function pressAfterOutage(page, name) {
  const reconnect = await cutApi(page);
  await button(page, name).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/could not be reached|연결할 수 없어요/);
  await reconnect();
  await button(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('each sheet shows as the operator turned it and can be saved, and a reason is in her language', async ({
  open,
  owner,
  operator,
}) => {
  const pad = await drawPad();
  const second = await owner.upload(pad);
  const { id } = await uploadedReceipt(owner, {
    pageUrls: [second],
    note: '카드로 결제',
    unlistedWholesaler: '골목 끝',
  });
  await operator.put(`/receipts/${id}/turn`, { photoUrl: second, degrees: 90 });
  const page = await open(owner, `/receipt/${id}`, KOREAN);
  const turned = (degrees) => page.getByTestId('zoom').locator(`[style*="rotate(${degrees}deg)"]`);
  for (const words of ['카드로 결제', '골목 끝']) await expect(text(page, words)).toBeVisible();
  await expect(turned(0)).toBeVisible();
  await radio(page, '2장 중 2번째').click();
  await expect(turned(90).locator('img')).toHaveJSProperty('naturalWidth', 1500);
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, '회전').click();
  await button(page, '크게 보기').click();
  await expect(turned(180)).toBeVisible();
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, '사진 저장').click()]);
  expect(saved.suggestedFilename()).toMatch(/_2\.jpg$/);
  expect((await readFile(await saved.path())).equals(pad)).toBe(true);

  await button(page, '상세 내용 보기').click();
  await operator.post(`/receipts/${id}/reject`, { rejectReason: PRESET_REASONS.dark.en });
  await expect(text(page, `영수증을 입력하지 못했어요: ${PRESET_REASONS.dark.ko}`)).toBeVisible();
});

test('a waiting photo shows its sheets and takes a note with no signal', async ({ open, owner }) => {
  const page = await open(owner, '/capture');
  const reconnect = await cutApi(page);
  for (const name of ['Take photo', 'Add a sheet', 'Take photo']) await button(page, name).click();
  await page.getByRole('button', { name: /^Keep/ }).click();
  await button(page, 'Done').click();
  await rows(page).filter({ hasText: '2 sheets' }).click();
  await radio(page, 'Sheet 2 of 2').click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Paid by card');
  await button(page, 'Save').click();
  await expect(button(page, 'Change the note')).toBeVisible();
  await reconnect();
  await expect(text(page, 'Processing')).toBeVisible();
  await expect(radio(page, 'Sheet 2 of 2')).toBeChecked();
  expect(await receiptsOf(owner)).toMatchObject([{ note: 'Paid by card' }]);

  await button(page, 'Change the note').click();
  await field(page, 'Note').fill('');
  await pressAfterOutage(page, 'Save');
  expect(await receiptsOf(owner)).toMatchObject([{ note: null }]);
});

test('"This is wrong" shows until it is settled, with the team’s question and then what changed', async ({
  open,
  owner,
  operator,
}) => {
  const wholesalerId = (await addWholesaler(operator)).id;
  const { id } = await enteredReceipt(operator, owner, { wholesalerId, amount: 250_000 });
  const page = await open(owner, '/receipts', KOREAN);
  await rows(page).click();
  await button(page, '내용이 틀려요').click();
  await button(page, '보내기').click();
  await expect(field(page, '어디가 틀렸나요?')).toHaveAttribute('aria-invalid', 'true');
  await field(page, '어디가 틀렸나요?').fill('155,500원이에요');
  await pressAfterOutage(page, '보내기');
  await expect(text(page, '155,500원이에요')).toBeVisible();
  await button(page, '뒤로').click();
  await rows(page).filter({ hasText: '수정 요청함' }).click();

  await operator.post(`/receipts/${id}/question`, { text: '장미가 몇 단이었나요?' });
  await expect(text(page, '장미가 몇 단이었나요?')).toBeVisible();
  await button(page, '채팅으로 답하기').click();
  await expect(page).toHaveURL(new RegExp(`/chat\\?receiptId=${id}`));
  await button(page, '뒤로').click();

  await operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId, amount: 155_500 }));
  const outcome = page.getByText(/합계: 250,000 → 155,500/);
  await expect(outcome).toBeVisible();
  await expect(button(page, '채팅으로 답하기')).toHaveCount(0);
  await expect(button(page, '내용이 틀려요')).toBeVisible();
  await expect(text(page, '155,500원')).toHaveCount(4);
  await cutApi(page);
  await page.reload();
  await expect(text(page, '오프라인')).toBeVisible();
  await expect(outcome).toBeVisible();
});

test('a line whose price includes VAT shows the figures that are on the paper', async ({ open, owner, operator }) => {
  const wholesalerId = (await addWholesaler(operator)).id;
  const lines = [{ itemName: '리본', quantity: 10, unitPrice: 3000, amount: 30_000 }];
  const entered = await enteredReceipt(operator, owner, {
    wholesalerId,
    taxType: 'taxable',
    vatIncluded: true,
    totalAmount: 30_000,
    lines,
  });
  expect(entered.lines).toMatchObject([{ unitPrice: 2727 }]);
  const page = await open(owner, `/receipt/${entered.id}`, KOREAN);
  await expect(page.getByText('단가 3,000원')).toBeVisible();
});

test('she chooses between this copy and the whole purchase', async ({ open, owner, operator }) => {
  const original = await enteredReceipt(operator, owner, { wholesalerId: (await addWholesaler(operator)).id });
  for (let copies = 0; copies < 2; copies++) await duplicateOf(original, owner, operator);
  const page = await open(owner, '/receipts', { ...KOREAN, colorScheme: 'dark' });
  await rows(page).first().click();
  await button(page, '등록된 영수증 보기').click();
  await expect(text(page, '장미')).toBeVisible();
  await button(page, '영수증 삭제').click();
  await expect(button(page, '삭제')).toBeDisabled();
  await radio(page, '이 사진만').click();
  await pressAfterOutage(page, '삭제');
  await expect(button(page, '등록된 영수증 보기')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(rows(page)).toHaveText([/중복/, /처리 중/]);

  await Promise.all([page.waitForResponse(/\/receipts\/[\w-]+$/), rows(page).last().click()]);
  await button(page, '영수증 삭제').click();
  await radio(page, '이 매입 전체').click();
  await button(page, '삭제').click();
  await expect(page.getByTestId('receipt-list')).toContainText('아직 영수증이 없어요');
  expect(await receiptsOf(owner)).toEqual([]);
});

test('a split paper is shown as one, and goes as one though the list cannot be read again', async ({
  open,
  owner,
  operator,
}) => {
  const wholesalerId = (await addWholesaler(operator)).id;
  await enteredReceipt(operator, owner, { wholesalerId, amount: 5000 });
  const { id } = await uploadedReceipt(owner);
  const { rest } = await operator.post(`/receipts/${id}/split`, entryBody({ wholesalerId, amount: 30_000 }));
  const lines = [{ itemName: '화병', amount: 10_000 }];
  await operator.put(`/receipts/${rest.id}/entry`, entryBody({ wholesalerId, taxType: 'taxable', lines }));
  const page = await open(owner, '/receipts', { ...KOREAN, colorScheme: 'dark' });
  await expect(rows(page).filter({ hasText: '41,000원 영수증의' })).toHaveCount(2);
  await rows(page).filter({ hasText: '면세분' }).click();
  await button(page, '나머지 부분 보기').click();
  await expect(text(page, '화병')).toBeVisible();
  await button(page, '영수증 삭제').click();
  await expect(page.getByRole('dialog')).toContainText('한 영수증이라 함께 삭제돼요');
  await page.route(/\/receipts\?/, (route) => route.abort());
  await button(page, '삭제').click();
  await expect(rows(page)).toHaveText([/5,000원/]);
  await expect(text(page.getByTestId('day-heading'), '5,000원')).toBeVisible();
  expect(await receiptsOf(owner)).toHaveLength(1);
});
