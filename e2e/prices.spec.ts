import { seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { addWholesaler, enteredReceipt, uploadedReceipt } from '../server/__tests__/support/client';
import { accessibilityFaults } from './support/accessibility';
import { button, DESKTOP, expect, field, stored, test, text } from './support/fixtures';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const line = (itemName, quantity, amount, unit) => ({ itemName, quantity, amount, unit });
const cutOff = (page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );

let buy, cheap, dear;
test.beforeEach(async ({ owner, operator }) => {
  cheap = await addWholesaler(operator, { marketName: '양재', bizRegNo: null });
  dear = await addWholesaler(operator, { marketName: '남대문', bizRegNo: null });
  buy = (wholesaler, purchaseDate, ...lines) =>
    enteredReceipt(operator, owner, { wholesalerId: wholesaler.id, purchaseDate, lines });
});

test('the price book is whole with no signal the first time that she opens it', async ({ open, owner }) => {
  await buy(cheap, `${shiftMonth(thisMonth(), -12)}-15`, line('장미', 1, 9000));
  await buy(cheap, shiftDate(seoulDate(), -3), line('장미', 2, 22_000), line('리시안', 1, 15_000));
  const page = await open(owner, '/home');
  await stored(page, ['price-book']);
  await buy(dear, seoulDate(), line('장미', 1, 13_000));
  await stored(page, ['price-book', '"price":13000']);

  await cutOff(page);
  await page.reload();
  await page.getByRole('button', { name: /Price book/ }).click();
  await expect(shown(page, 'price-card')).toHaveText([
    /^장미per bunch₩13,000Last on .* · 남대문Last 30 days₩11,000–13,000\w+ last year₩9,000$/,
    /^리시안셔스/,
  ]);
  await expect(text(page, 'Offline')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await field(page, 'Search items').fill('ㄹㅅ');
  await expect(shown(page, 'price-card')).toHaveText([/^리시안셔스/]);
});

test('prices keep units and varieties apart, and name the cheapest once there are enough', async ({ open, owner }) => {
  const visit = async (daysAgo) => {
    await buy(cheap, shiftDate(seoulDate(), -daysAgo), line('장미', 10, 90_000));
    await buy(dear, shiftDate(seoulDate(), -daysAgo), line('장미', 1, 12_000));
  };
  for (const daysAgo of [1, 2]) await visit(daysAgo);
  await buy(
    cheap,
    seoulDate(),
    line('장미', 1, 240_000, '박스'),
    line('장미', 1, 230_000),
    line('하젤 장미', 1, 18_000),
  );

  const page = await open(owner, '/reports', { viewport: { width: 360, height: 740 } });
  await choose(page, 'Prices');
  await expect(shown(page, 'price-row')).toHaveText([/양재₩9,000.*2 purchases/, /남대문₩12,000/]);
  await expect(shown(page, 'price-row').first()).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('1 line is left out: it has no unit')).toBeVisible();
  await expect(text(page, 'Cheapest')).toBeHidden();
  await visit(3);
  await expect(shown(page, 'price-row').first()).toContainText(/Cheapest25% below .* from 6 purchases/);

  await page.getByRole('checkbox', { name: 'All varieties' }).click();
  await expect(shown(page, 'variety-row')).toHaveText([/^장미₩9,273/, /^장미 · 하젤₩18,000/]);
  await choose(page, 'box');
  await expect(shown(page, 'price-row')).toHaveText([/₩240,000/]);
  await button(page, 'Item: 장미').click();
  await field(page, 'Search items').fill('ㅎㅈ');
  await page.getByRole('dialog').getByRole('button', { name: /하젤/ }).click();
  await expect(shown(page, 'price-row')).toHaveText([/₩18,000/]);
});

test('an operator merges a likely pair or any two items, and undoes it', async ({ open, owner, operator }) => {
  await buy(cheap, seoulDate(), line('거베라', 1, 6000), line('거배라', 1, 8000));
  const [book, desk] = [await open(owner, '/price-book'), await open(operator, '/items', DESKTOP)];
  await expect(shown(book, 'price-card')).toHaveCount(2);
  await button(shown(desk, 'item-pair').filter({ hasText: '거배라' }), 'Merge').click();
  await expect(shown(book, 'price-card')).toHaveText([/₩6,000–8,000/]);
  expect(await accessibilityFaults(desk)).toEqual([]);
  await button(desk, 'Undo').click();
  await expect(shown(book, 'price-card')).toHaveCount(2);

  await choose(desk, 'All items');
  await field(desk, 'Search items').fill('거배');
  await desk.getByRole('button', { name: /^거배라/ }).click();
  const sheet = desk.getByRole('dialog');
  await field(sheet, 'Search items').fill('거베');
  await sheet.getByRole('button', { name: /^거베라/ }).click();
  await button(sheet, 'Merge').click();
  await expect(shown(book, 'price-card')).toHaveCount(1);
  await choose(desk, 'History');
  await button(shown(desk, 'item-decision').filter({ hasText: '거배라 → 거베라' }), 'Undo').click();
  await expect(shown(book, 'price-card')).toHaveCount(2);
});

test('two months are explained by cause, and say what is still processing', async ({ open, owner }) => {
  await buy(cheap, `${shiftMonth(thisMonth(), -1)}-01`, line('장미', 10, 100_000), line('소국', 1, 5000));
  await buy(cheap, seoulDate(), line('장미', 12, 144_000), line('튤립', 1, 9000), line('할인', null, -3000));
  await uploadedReceipt(owner, { purchaseDate: seoulDate() });
  const page = await open(owner, '/report/compare');
  await expect(shown(page, 'cause')).toHaveText([
    /more or less\+₩20,000장미/,
    /prices\+₩24,000장미/,
    /\+₩9,000튤립/,
    /-₩5,000소국/,
    /The rest-₩3,000/,
  ]);
  await expect(text(page, '+₩45,000')).toBeVisible();
  await expect(text(page, '1 processing')).toBeVisible();
  await expect(page.getByText('%')).toHaveCount(0);
});

test("a wholesaler's open screen follows a merge, and a tiny rise is not called 0%", async ({
  open,
  owner,
  operator,
}) => {
  await buy(cheap, `${shiftMonth(thisMonth(), -1)}-01`, line('장미', null, 1_000_000));
  await buy(cheap, seoulDate(), line('장미', null, 1_000_100));
  const page = await open(owner, `/report/wholesaler/${cheap.id}`);
  await expect(text(page, 'Up less than 0.1%')).toBeVisible();
  await operator.post(`/wholesalers/${cheap.id}/merge`, { intoId: dear.id });
  await expect(text(page, `${dear.name} · 남대문`)).toBeVisible();
  await expect(text(page, 'Main items')).toBeVisible();
});

test('with no signal, a breakdown older than its total says so', async ({ open, owner }) => {
  await buy(cheap, seoulDate(), line('장미', null, 484_241));
  const page = await open(owner, '/reports');
  await stored(page, ['/reports/wholesalers']);
  await page.route('**/reports/wholesalers?*', (route) => route.abort());
  await buy(dear, seoulDate(), line('장미', null, 300_000));
  await expect(shown(page, 'month-total')).toHaveText('₩784,241');
  await expect(page.getByText(/^The breakdown below is as of .* ₩484,241\.$/)).toBeVisible();
});
