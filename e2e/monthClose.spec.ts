import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { attachedRows, partnerMonth, wholesalerPage } from '../server/__tests__/support/requests';
import { filter, group, pdfText, sheet, test } from './support/desk';
import { button, DESKTOP, expect, text } from './support/fixtures';

const PARTNERS = 50;
const SHOPS_EACH = 6;
const MONTH_WAIT = { timeout: 240_000 };

/** Runs in the page, and notes every click, key and piece of typed text. */
function recordActions() {
  window.actions = [];
  for (const type of ['pointerdown', 'keydown', 'input']) addEventListener(type, () => window.actions.push(type), true);
}

test('a month of 300 shops and 50 partners is closed in four actions, with no typing', async ({
  open,
  operator,
  smtp,
  page: phone,
}) => {
  test.setTimeout(600_000);
  const yearMonth = shiftMonth(thisMonth(), -1);
  const partners = [];
  const shops = [];
  for (let index = 0; index < PARTNERS; index++) {
    const month = await partnerMonth(operator, { yearMonth, name: index === 0 ? '가나상회' : `장미상회 ${index}호` });
    partners.push(month.partner);
    const names = Array.from({ length: SHOPS_EACH }, (_, each) => `꽃집 ${shops.length + each}`);
    shops.push(...(await Promise.all(names.map((name) => month.shop(name, 61_500)))));
  }
  const [{ owner, invoice }] = shops;
  const linkOf = ({ email }) => smtp.to(email)[0].text.match(/http\S+\/r\/[\w-]+/)[0];

  const desk = await open(operator, '/queue', DESKTOP);
  await desk.evaluate(recordActions);

  await test.step('the operator sends the requests', async () => {
    await desk.getByRole('tab', { name: 'Invoice desk' }).click();
    await expect(text(group(desk, '가나상회'), 'Not asked')).toBeVisible();
    await button(desk, 'Send requests').click();
    await expect(sheet(desk, 'Send requests')).toContainText(/50 partners.*New300 invoices/);
    expect(smtp.messages).toEqual([]);
    await button(sheet(desk, 'Send requests'), 'Send requests').click();
    await expect(filter(desk, 'Asked 300')).toBeVisible(MONTH_WAIT);
    await expect(text(group(desk, '가나상회'), 'Asked')).toBeVisible();
    expect(await attachedRows(smtp.to(partners[0].email)[0])).toHaveLength(SHOPS_EACH);
  });

  await test.step('a wholesaler answers on a phone, and then the others do', async () => {
    await phone.goto(linkOf(partners[0]));
    await expect(text(group(desk, '가나상회'), 'Opened')).toBeVisible();
    await phone.getByLabel('받았어요').check();
    await button(phone, '6건 모두 발행했어요').click();
    await expect(text(group(desk, '가나상회'), 'Answered')).toBeVisible();
    await expect(text(desk, 'Waiting for 49 partners to answer.')).toBeVisible();
    for (const partner of partners.slice(1)) await wholesalerPage(linkOf(partner)).issuedAll();
  });

  await test.step('one key issues and e-mails them all', async () => {
    await expect(button(desk, 'Issue and e-mail 300 confirmed')).toBeVisible();
    await desk.keyboard.press('i');
    await expect(filter(desk, 'E-mailed 300')).toBeVisible(MONTH_WAIT);
    const everyone = [...partners, ...shops.map((shop) => shop.owner)].map(({ email }) => email);
    expect(smtp.messages.map(({ recipient }) => recipient).sort()).toEqual(everyone.sort());
    expect(await desk.evaluate(() => window.actions)).toEqual(['pointerdown', 'pointerdown', 'pointerdown', 'keydown']);
  });

  await test.step("the owner has it, on the wholesaler's word", async () => {
    const { id, word } = await invoice();
    expect(word).toMatchObject({ by: 'wholesaler', amount: 61_500 });
    expect(await pdfText(smtp.to(owner.email)[0].attachments[0].content)).toContain('61,500');
    const hers = await open(owner, `/invoice/${id}`);
    await expect(text(hers, 'E-mailed')).toBeVisible();
    const [file] = await Promise.all([hers.waitForEvent('download'), button(hers, 'Download PDF').click()]);
    expect(file.suggestedFilename()).toBe(`${yearMonth}_가나상회_계산서.pdf`);
  });
});
