import { hometaxTable, issuedRow } from '../server/__tests__/support/hometaxList';
import { partnerMonth } from '../server/__tests__/support/requests';
import { accessibilityFaults } from './support/accessibility';
import { button, expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 740 }, locale: 'ko-KR' });

async function expectUsable(page) {
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
}

test('a wholesaler on a phone checks a photo, reports one amount and confirms the rest', async ({ page, operator }) => {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const month = await partnerMonth(operator);
  const dawn = await month.shop('새벽꽃집', 60_000);
  const long = await month.shop('플라워스튜디오봄여름가을겨울그리고다시봄 반포본점', 1_250_000, { taxType: 'taxable' });
  await page.goto((await month.send()).url);
  await expect.poll(month.state).toBe('opened');
  await expectUsable(page);

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: '영수로 받기' }).first().click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/\.xlsx$/);

  await page.getByRole('link', { name: '새벽꽃집' }).click();
  const photo = page.getByAltText('5월 1일 영수증 1쪽');
  await photo.scrollIntoViewIfNeeded();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await page.getByText('금액이 달라요').click();
  await page.getByLabel('내 장부의 이 달 합계').fill('58,');
  await page.getByLabel('아직 안 했어요').check();
  await page.getByLabel('메모').fill('반품 한 단');
  await button(page, '다른 금액 알리기').click();
  await expect(page.getByRole('alert')).toContainText('숫자로 끝까지');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectUsable(page);
  await page.getByLabel('내 장부의 이 달 합계').fill('58,000');
  await button(page, '다른 금액 알리기').click();

  await page.getByLabel('외상이에요').check();
  await button(page, '나머지 1건 모두 발행했어요').click();
  await expect(page.getByRole('status')).toBeInViewport();
  expect((await dawn.invoice()).word).toMatchObject({ amount: 58_000, isIssued: false, note: '반품 한 단' });
  expect(await long.invoice()).toMatchObject({ askState: 'confirmed', payment: 'owed' });

  const row = issuedRow(month.partner, long.owner.shop, 1_375_000, { vat: 125_000 });
  const buffer = Buffer.from(
    hometaxTable(month.partner, [row])
      .map((cells) => cells.join('\t'))
      .join('\n'),
  );
  await page.getByText('홈택스 목록이나 PDF 올리기').click();
  await expectUsable(page);
  await page
    .getByLabel('홈택스 매출 목록')
    .setInputFiles({ name: '매출.xls', mimeType: 'application/vnd.ms-excel', buffer });
  await button(page, '목록 맞춰 보기').click();
  await button(page, '이대로 알리기').click();
  await expect(page.getByText('홈택스 목록으로 확인했어요')).toBeVisible();
  // The unreadable figure, and nothing that the content policy blocked.
  expect(errors).toEqual([expect.stringContaining('status of 400')]);
});
