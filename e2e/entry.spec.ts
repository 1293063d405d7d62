import { disassemble } from 'es-hangul';
import { enteredReceipt, newBizRegNo, newPhoto, OPERATOR } from '../server/__tests__/support/client';
import { notice, photoAhead, salesLoaded, test, typeEntry } from './support/entry';
import { button, DESKTOP, expect, field, text } from './support/fixtures';
import { enterWhileComposing, IME_ENTER_ORDERS } from './support/ime';

const monthTotal = async (owner) => (await owner.get('/reports/monthly')).months.at(-1).totalAmount;
const figures = ({ lines }) => lines.map((line) => [line.itemName, line.quantity, line.unitPrice, line.amount]);

test("acceptance 5: lines of 50,000 with supply 50,000 are saved, and the owner's month rises by 50,000", async ({
  open,
  desk,
}) => {
  await enteredReceipt(desk.operator, desk.owner, { wholesalerId: desk.wholesaler.id, amount: 7000 });
  await desk.waiting();
  const home = await open(desk.owner, '/home');
  const page = await open(desk.operator, '/queue');
  await button(page, 'Start entering').click();
  for (const [name, value] of Object.entries({
    'Item 1': '장미',
    'Amount 1': '30,000',
    'Item 2': '수국',
    'Quantity 2': '4',
    'Unit price 2': '5000',
    'Supply amount': '50000',
  })) {
    await field(page, name).fill(value);
  }
  await button(page, 'Save and next').click();
  await expect(notice(page, 'No more receipts')).toBeVisible();
  expect(await monthTotal(desk.owner)).toBe(57_000);
  await expect(text(home, '₩57,000').first()).toBeVisible();
});

test('acceptance 6: lines of 48,000 against supply 50,000 are blocked with a mismatch message', async ({
  open,
  desk,
}) => {
  const receipt = await desk.waiting();
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  await typeEntry(page, '장미⏎⏎48000⏎⏎50000');
  await expect(text(page, 'Lines are ₩2,000 short')).toBeVisible();
  await button(page, 'Save and next').click();
  const mismatch = text(page, 'The lines add up to 48,000, which does not match 50,000.');
  await expect(mismatch).toBeVisible();
  expect(await desk.read(receipt)).toMatchObject({ status: 'uploaded', version: 1 });

  await field(page, 'Amount 1').fill('5만');
  await expect(mismatch).toBeHidden();
  await page.keyboard.press('Control+Enter');
  await expect.poll(() => desk.read(receipt)).toMatchObject({ status: 'entered', supplyAmount: 50_000 });
});

for (const keys of ['ㅈ⏎2⏎24-⏎ㅅ⏎3⏎15-⏎ㅇ⏎1⏎11-⏎⏎50-⏎', '장⏎2⏎24000⏎수⏎3⏎15000⏎안⏎1⏎11000⏎⏎50000⏎']) {
  const strokes = disassemble(keys).length;
  test(`three known items take ${strokes} keystrokes of the 45 allowed, and the next photo is already there`, async ({
    open,
    desk,
  }) => {
    const lines = ['장미', '수국', '안개', '작약', '스토크', '장미', '수국'].map((itemName) => ({
      itemName,
      amount: 1000,
    }));
    await enteredReceipt(desk.operator, desk.owner, { wholesalerId: desk.wholesaler.id, lines });
    const [receipt] = [await desk.waiting(), await desk.waiting()];
    const page = await open(desk.operator, '/entry/next', DESKTOP);
    const nextPhoto = await photoAhead(page).getAttribute('src');
    await salesLoaded(page);

    // With the save held back, only what was loaded ahead can be shown.
    const held = new Promise((resolve) => page.route('**/entry', resolve));
    await typeEntry(page, keys);
    await expect(page.getByTestId('photo-open').locator('img')).toHaveAttribute('src', nextPhoto);
    await expect(field(page, 'Item 1')).toBeFocused();
    await expect(field(page, 'Item 1')).toHaveValue('');
    await (await held).continue();

    await expect
      .poll(async () => figures(await desk.read(receipt)))
      .toEqual([
        ['장미', 2, 12_000, 24_000],
        ['수국', 3, 5000, 15_000],
        ['안개', 1, 11_000, 11_000],
      ]);
    expect(strokes).toBeLessThanOrEqual(45);
  });
}

test('Enter inside a Hangul syllable keeps it once and moves on once, in each order that browsers send', async ({
  open,
  desk,
}) => {
  await desk.waiting();
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  for (const [index, order] of IME_ENTER_ORDERS.entries()) {
    await expect(field(page, `Item ${index + 1}`)).toBeFocused();
    await page.keyboard.insertText('백');
    await enterWhileComposing(page, ['ㄱ', '그', '근'], order);
    await expect(field(page, `Quantity ${index + 1}`), order).toBeFocused();
    await page.keyboard.type('2\n5-\n');
    await expect(field(page, `Item ${index + 1}`), order).toHaveValue('백근');
    await expect(field(page, `Quantity ${index + 1}`), order).toHaveValue('2');
  }

  // A lone initial that is still being composed completes too.
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.imeSetComposition', { text: 'ㅌ', selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.press('Enter');
  await expect(field(page, 'Quantity 6')).toBeFocused();
  await expect(field(page, 'Item 6')).toHaveValue('튤립');
});

test('the keyboard alone adds a wholesaler, sets the date, VAT and evidence, edits lines and works the photo', async ({
  open,
  desk,
}) => {
  const receipt = await desk.waiting({ wholesalerId: null, purchaseDate: '2026-01-02' });
  const page = await open(desk.operator, `/entry/${receipt.id}`, DESKTOP);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  const name = `부자재${newBizRegNo()}`;
  await expect(field(page, 'Wholesaler')).toBeFocused();
  await page.keyboard.type(`${name}\n`);
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toBeFocused();
  await press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press('Alt+Q');
  await page.keyboard.type('12/31\n');
  await expect(field(page, 'Purchase date')).toHaveValue('2025-12-31');

  await press('Alt+T', 'Alt+T', 'Alt+C');
  await typeEntry(page, '잘못⏎⏎1-⏎리본⏎2개⏎₩30,000⏎');
  await press('ArrowUp', 'ArrowUp', 'Alt+L', 'ArrowDown', 'Alt+U', 'Enter');
  await page.keyboard.type('２００００\n\n5만');

  const transform = () =>
    page.getByTestId('zoom').evaluate((node) => node.style.transform + node.firstChild.style.transform);
  for (const key of ['Alt+R', 'Alt+Equal', 'Alt+ArrowRight', 'Alt+0']) {
    const before = await transform();
    await press(key);
    await expect.poll(transform, key).not.toBe(before);
  }

  await press('Enter');
  await expect
    .poll(() => desk.read(receipt))
    .toMatchObject({
      wholesalerName: name,
      purchaseDate: '2025-12-31',
      evidence: 'card',
      supplyAmount: 45_455,
      totalAmount: 50_000,
      lines: [
        { itemName: '리본', printedAmount: 30_000 },
        { itemName: '판독 불가', printedAmount: 20_000 },
      ],
    });
});

test('a mixed receipt is split, and its halves raise no duplicate warning', async ({ open, desk }) => {
  const { photoUrl } = await desk.waiting();
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  await typeEntry(page, '장미⏎⏎11-⏎⏎11-');
  await page.keyboard.press('Alt+S');
  await page.keyboard.press('Enter');
  await expect(text(page, 'This is the taxable half of a split receipt.')).toBeVisible();
  await typeEntry(page, '리본⏎⏎10-⏎⏎10-⏎');
  await expect(notice(page, 'No more receipts')).toBeVisible();
  expect((await desk.owner.get('/receipts')).items).toMatchObject([
    { taxType: 'taxable', totalAmount: 11_000, photoUrl },
    { taxType: 'exempt', totalAmount: 11_000, photoUrl },
  ]);
});

test('a probable duplicate is shown beside the photo, and holds Save until she decides', async ({ open, desk }) => {
  const bytes = await newPhoto();
  await desk.waiting({ photoUrl: await desk.owner.upload(bytes) });
  const sameTotal = await desk.waiting();
  const samePhoto = await desk.waiting({ photoUrl: await desk.owner.upload(bytes) });
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');

  await expect(field(page, 'Item 1')).toHaveValue('');
  await typeEntry(page, '수국⏎⏎9-⏎⏎9-');
  await expect(notice(page, 'same wholesaler, date and total')).toBeVisible();
  await expect(page.getByRole('img', { name: 'The other receipt' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').getByText('Probable duplicate')).toBeVisible();
  expect((await desk.read(sameTotal)).status).toBe('uploaded');
  await page.keyboard.press('Alt+K');
  await page.keyboard.press('Enter');
  await expect.poll(() => desk.read(sameTotal)).toMatchObject({ status: 'entered' });

  await expect(notice(page, 'with the same photo')).toBeVisible();
  await button(page, 'Reject as duplicate').click();
  await button(page, 'Reject and tell the owner').click();
  await expect.poll(() => desk.read(samePhoto)).toMatchObject({ status: 'rejected', duplicate: true });
});

test('a receipt is rejected with a quick reason from the keyboard, and the next one is ready', async ({
  open,
  desk,
}) => {
  const [blurred, next] = [await desk.waiting(), await desk.waiting()];
  const page = await open(desk.operator, '/entry/next', DESKTOP);
  await expect(photoAhead(page)).toBeAttached();
  await page.keyboard.press('Alt+X');
  await expect(field(page, 'Reason')).toBeFocused();
  await page.keyboard.press('Alt+1');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => desk.read(blurred))
    .toMatchObject({ rejectReason: 'The photo is too blurred to read.', duplicate: false });
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expect.poll(() => desk.read(next)).toMatchObject({ totalAmount: 9000 });
});

test('a saved receipt is found by shop and month and corrected, and the history says who did it', async ({
  open,
  desk,
}) => {
  const lines = [{ itemName: '장미', quantity: 2, unitPrice: 12_000, amount: 24_000 }];
  const receipt = await enteredReceipt(desk.operator, desk.owner, { wholesalerId: desk.wholesaler.id, lines });
  const page = await open(desk.operator, '/queue', DESKTOP);
  await expect(button(page, 'Find')).toBeVisible();
  await page.keyboard.press('/');
  await field(page, 'Shop name or registration number').fill(desk.owner.shop.bizRegNo);
  await page.getByRole('button', { name: desk.owner.shop.bizRegNo.slice(5) }).click();
  await page.getByTestId('receipt-row').click();
  await field(page, 'Amount 1').fill('42-');
  await field(page, 'Supply amount').fill('42-');
  await button(page, 'Save').click();
  await expect(page.getByTestId('receipt-row')).toContainText('₩42,000');
  expect(figures(await desk.read(receipt))).toEqual([['장미', 2, 21_000, 42_000]]);

  await page.getByTestId('receipt-row').click();
  await button(page, 'History').click();
  await expect(text(page, 'Total: ₩24,000 → ₩42,000')).toBeVisible();
  await expect(text(page, 'Line added: 장미 ₩42,000 (Quantity 2단, Unit price ₩21,000)')).toBeVisible();
  await expect(notice(page, OPERATOR.email)).toBeVisible();
});
