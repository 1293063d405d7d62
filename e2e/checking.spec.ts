import { readingOf } from '../domain/__tests__/support/readingOf';
import {
  addWholesaler,
  enteredReceipt,
  signIn,
  uploadedReceipt,
  verifiedOwner,
} from '../server/__tests__/support/client';
import { finishedReading, printedSlip } from '../server/__tests__/support/slip';
import { accessibilityFaults } from './support/accessibility';
import { LAPTOP, notice, photoAhead, test, typeEntry } from './support/entry';
import { button, expect, field } from './support/fixtures';

const ROWS = [
  ['장미', 2, 24_000],
  ['수국', 3, 18_000, { amount: { doubtful: true, others: [13_000] } }],
  ['안개', 1, 11_000],
];

/** Opens the queue's receipts with the readings that `readings()` gives by id, since no slip misreads on demand. */
async function openRead(open, desk, readings) {
  const page = await open(desk.operator, '/queue', LAPTOP);
  await page.route(/\/reading(\?|$)/, (route) => {
    const json = readings()[route.request().url().split('/').at(-2)];
    return json ? route.fulfill({ json }) : route.continue();
  });
  await button(page, 'Start entering').click();
  return page;
}

test('a sideways slip opens upright and filled in, her sum saves it, and the queue counts what was kept', async ({
  open,
  ownServer,
}) => {
  test.slow();
  const operator = await signIn((await ownServer({ READER_MODELS: '' })).url);
  const [owner, { id: wholesalerId, bizRegNo }] = [await verifiedOwner(operator), await addWholesaler(operator)];
  const lines = [
    { itemName: '장미', quantity: 2, unitPrice: 12_000, amount: 24_000 },
    { itemName: '수국', quantity: 5, unitPrice: 3500, amount: 17_500 },
  ];
  await enteredReceipt(operator, await verifiedOwner(operator), { wholesalerId, lines });
  async function read(turn) {
    const photoUrl = await owner.upload(await printedSlip({ bizRegNo, lines, turn }));
    const { id } = await uploadedReceipt(owner, { photoUrl });
    return finishedReading(operator, id).then(() => id);
  }
  const [whole, mixed] = [await read(1), await read(0)];

  const page = await open(operator, '/entry/next', LAPTOP);
  await expect(field(page, 'Supply amount')).toBeFocused();
  await expect(page.getByText('41,500')).toHaveCount(0);
  const spots = [];
  for (const name of ['Quantity 1', 'Amount 2']) {
    await field(page, name).focus();
    spots.push(await page.getByTestId('photo-spot').boundingBox());
  }
  expect(spots[1].x).toBeGreaterThan(spots[0].x);
  expect(spots[1].y).toBeGreaterThan(spots[0].y);
  await field(page, 'Supply amount').pressSequentially('41500\n');
  await expect(field(page, 'Supply amount')).toHaveValue('');

  // The line that she leaves out of a split's first half is read into its second.
  await field(page, 'Amount 2').focus();
  for (const key of ['Alt+L', 'Alt+S', 'F2']) await page.keyboard.press(key);
  await page.keyboard.type('24000\n');
  await expect(field(page, 'Item 1')).toHaveValue('수국');
  await page.keyboard.type('17500\n');
  await button(page, 'Back to the queue').click();
  expect(await owner.get(`/receipts/${whole}`)).toMatchObject({ wholesalerId, lines });
  expect(await owner.get(`/receipts/${mixed}`)).toMatchObject({
    totalAmount: 24_000,
    otherHalf: { totalAmount: 19_250 },
  });
  await expect(page.getByTestId('accuracy')).toContainText('Amount100%2 of 2 read');
});

test('a sum that differs leads to the doubtful line, and its runner-up mends it', async ({ open, desk }) => {
  const [, receipt] = [await desk.waiting(), await desk.waiting()];
  const page = await openRead(open, desk, () => ({ [receipt.id]: readingOf(receipt.photoUrl, ROWS) }));
  await expect(photoAhead(page)).toBeAttached();
  await typeEntry(page, '장미⏎⏎9-⏎⏎9-⏎');
  await expect(field(page, 'Amount 2')).toHaveAccessibleDescription('Read by machine, with doubt');
  for (const name of ['Amount 2', 'Supply amount']) {
    await page.keyboard.press('F2');
    await expect(field(page, name)).toBeFocused();
  }
  await page.keyboard.type('48-\n');
  await expect(field(page, 'Amount 2')).toBeFocused();
  await expect(notice(page, 'Line 2 may read ₩13,000, not ₩18,000')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.keyboard.press('Alt+J');
  await page.keyboard.press('Enter');
  await expect.poll(() => desk.read(receipt)).toMatchObject({ totalAmount: 48_000 });
});

test('another wholesaler and another month on the paper are put to her, and hold the save', async ({ open, desk }) => {
  const other = await addWholesaler(desk.operator);
  const receipt = await desk.waiting({ purchaseDate: '2026-05-01' });
  const read = { wholesalerId: other.id, wholesalerName: other.name, purchaseDate: '2026-04-30' };
  const page = await openRead(open, desk, () => ({ [receipt.id]: readingOf(receipt.photoUrl, ROWS, read) }));
  await field(page, 'Supply amount').pressSequentially('53-\n');
  await expect(page.getByRole('alert')).toContainText(`The paper reads as ${other.name}`);
  await page.keyboard.press('Alt+K');
  await expect(notice(page, 'in another month')).toBeVisible();
  await page.keyboard.press('Alt+J');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => desk.read(receipt))
    .toMatchObject({ status: 'entered', wholesalerId: desk.wholesaler.id, purchaseDate: '2026-04-30' });
});

test('a late reading leaves her typing alone, fills an untouched form, and is cleared by one key', async ({
  open,
  desk,
}) => {
  const receipts = [await desk.waiting(), await desk.waiting()];
  const readings = Object.fromEntries(receipts.map(({ id }) => [id, readingOf('', [], { status: 'waiting' })]));
  const page = await openRead(open, desk, () => readings);
  async function finishReading({ id, photoUrl }) {
    readings[id] = readingOf(photoUrl, ROWS);
    // Coming back to the window asks again, as news of a reading does.
    const comeBack = () => window.dispatchEvent(new Event('visibilitychange'));
    await Promise.all([page.waitForResponse(`**/${id}/reading`), page.evaluate(comeBack)]);
  }
  await expect(photoAhead(page)).toBeAttached();
  await typeEntry(page, '튤립⏎⏎9');
  await finishReading(receipts[0]);
  await page.keyboard.type('-\n\n9-\n', { delay: 50 });
  await expect.poll(() => desk.read(receipts[0])).toMatchObject({ lines: [{ itemName: '튤립', amount: 9000 }] });

  await finishReading(receipts[1]);
  await expect(field(page, 'Item 3')).toHaveValue('안개');
  await page.keyboard.press('F4');
  await typeEntry(page, '카라⏎⏎7-⏎⏎7-⏎');
  await expect.poll(() => desk.read(receipts[1])).toMatchObject({ lines: [{ itemName: '카라', quantity: null }] });
});
