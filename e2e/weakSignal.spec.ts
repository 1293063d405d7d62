import {
  newBizRegNo,
  newEmail,
  PASSWORD,
  signIn,
  uploadedReceipt,
  addWholesaler,
  enteredReceipt,
  entryBody,
  verifiedOwner,
} from '../server/__tests__/support/client';
import { tradingPair } from '../server/__tests__/support/invoices';
import { jpegFile, openTab, receiptsOf, rows } from './support/capture';
import { drawPad } from './support/drawnPad';
import { test as base, button, chooseFiles, expect, field, text } from './support/fixtures';
import { enlargeText } from './support/largeText';
import { weakLink } from './support/weakLink';

const NEW_PASSWORD = 'another password';

const test = base.extend({
  async link({ sharedServer }, use) {
    const link = await weakLink(sharedServer.url);
    await use(link);
    link.close();
  },
});

/** The socket would bring the outcome before she tries again, which on a weak link it often does not. */
async function withoutSocket(page) {
  await page.routeWebSocket(/./, () => {});
  await page.reload();
}

/** Presses a button whose call is carried out but never answered, and presses it again once the signal is back. */
async function pressTwice(link, request, control, lateNews?) {
  await link.dropReply(request, () => control.click());
  await expect(control.page().getByRole('alert').last()).toContainText(/could not be reached|연결할 수 없어요/);
  if (lateNews) await expect(lateNews).toBeVisible();
  await expect(control).toBeInViewport({ ratio: 0.9 });
  link.restore();
  // The socket may come back first and bring the outcome with it, which leaves nothing to press.
  await control.evaluateAll(([element]) => element?.click());
}

test('a florist with large text gets from sign-up to her report on a link that keeps dropping', async ({
  open,
  link,
  operator,
}) => {
  const wholesaler = await addWholesaler(operator, { name: `고속터미널 ${newEmail().slice(0, 4)}` });
  const email = newEmail();
  const page = await open(link, '/sign-up', { locale: 'ko-KR' });
  await enlargeText(page);
  const typed = {
    이메일: email,
    비밀번호: PASSWORD,
    상호: '새벽꽃집',
    대표자: '홍길동',
    사업자등록번호: newBizRegNo(),
  };
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  await chooseFiles(button(page, '앨범'), jpegFile(await drawPad()));
  await expect(page.getByRole('img', { name: '사업자등록증' })).toBeVisible();
  await page.getByRole('checkbox', { name: '동의해요' }).check();

  const submit = button(page, '가입 신청');
  await link.dropUpload(/^POST \/media/, () => submit.click());
  await expect(page.getByRole('alert')).toBeVisible();
  link.restore();
  await pressTwice(link, /^POST \/shops/, submit);
  await expect(text(page, '확인 중')).toBeVisible();
  const owner = await signIn(operator.url, { email, password: PASSWORD });
  await operator.post(`/shops/${(await owner.get('/me')).shop.id}/review`, { status: 'verified' });

  await openTab(page, '촬영');
  await button(page, '사진 찍기').click();
  await link.dropUpload(/^POST \/media/, () => button(page, '등록').click());
  await button(page, '완료').click();
  await link.dropReply(/^POST \/receipts/, link.restore);
  link.restore();
  await expect(rows(page)).toHaveText([/처리 중/]);

  const receipts = await receiptsOf(owner);
  expect(receipts).toHaveLength(1);
  await operator.put(
    `/receipts/${receipts[0].id}/entry`,
    entryBody({ wholesalerId: wholesaler.id, amount: 1_345_000 }),
  );
  const name = rows(page).getByText(wholesaler.name);
  expect(await name.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  await openTab(page, '리포트');
  await expect(page.getByRole('button', { name: /1,345,000원/ }).first()).toBeVisible();
});

test('a deletion that lost its reply ends as a deletion', async ({ open, link, owner }) => {
  const { id } = await uploadedReceipt(owner);
  const page = await open({ ...owner, url: link.url }, `/receipt/${id}`);
  await withoutSocket(page);
  await button(page, 'Delete receipt').click();
  await pressTwice(link, /^DELETE/, button(page, 'Delete'));
  await expect(text(page, 'The receipt was deleted.')).toBeVisible();
});

test('"This is wrong" is said once after a lost reply', async ({ open, link, owner, operator }) => {
  const { id } = await enteredReceipt(operator, owner, { wholesalerId: (await addWholesaler(operator)).id });
  const page = await open({ ...owner, url: link.url }, `/receipt/${id}`);
  await withoutSocket(page);
  await enlargeText(page);
  await button(page, 'This is wrong').click();
  await field(page, 'What is wrong?').fill('5만 5천 원이에요');
  await pressTwice(link, /^POST \/receipts/, button(page, 'Send'));
  await expect(text(page, 'Sent to the care team.')).toBeVisible();
  expect(await owner.get(`/receipts/${id}`)).toMatchObject({ complaint: '5만 5천 원이에요', messageCount: 1 });
});

test('marking an invoice received succeeds after a lost reply', async ({ open, link, operator }) => {
  const { owner, invoice } = await tradingPair(operator, { wholesaler: { isPartner: false } });
  await invoice(10_000);
  const page = await open({ ...owner, url: link.url }, '/invoices');
  await withoutSocket(page);
  await button(page, 'Mark received').click();
  await pressTwice(link, /^POST \/invoices/, button(page.getByRole('dialog'), 'Mark received'));
  await expect(text(page, 'Marked received.')).toBeVisible();
});

test('closing on an earlier amount after a lost reply leaves the correction open', async ({ open, link, operator }) => {
  const pair = await tradingPair(operator, { wholesaler: { isPartner: false } });
  const { id, pdfUrl } = await pair.invoice(10_000);
  await pair.owner.get(pdfUrl);
  await pair.invoice(2000);
  const page = await open({ ...pair.owner, url: link.url }, '/invoices');
  await withoutSocket(page);
  await button(page, 'Mark received').click();
  await page.getByRole('radio', { name: /10,000/ }).click();
  await pressTwice(link, /^POST \/invoices/, button(page.getByRole('dialog'), 'Mark received'));
  await expect(text(page, 'Recorded. The wholesaler still has to issue a correction.')).toBeVisible();
  expect(await operator.get(`/invoices/${id}`)).toMatchObject({ revision: 2, closedAt: null });
});

test('revising an invoice succeeds after a lost reply', async ({ open, link, operator }) => {
  const { id, shopName } = await (
    await tradingPair(operator, { yearMonth: '2023-03', shop: { name: `꽃집 ${newEmail().slice(0, 6)}` } })
  ).invoice(10_000);
  await operator.post(`/invoices/${id}/issue`, {});
  const page = await open({ ...operator, url: link.url }, '/desk?month=2023-03');
  await withoutSocket(page);
  await page.getByRole('button', { name: new RegExp(`^${shopName}`) }).click();
  await button(page, 'Revise').click();
  await field(page, 'Reason').fill('금액 정정');
  await pressTwice(link, /^POST \/invoices/, button(page.getByRole('dialog'), 'Revise'));
  await expect(field(page, 'Reason')).toHaveCount(0);
  expect((await operator.get(`/invoices/${id}`)).revision).toBe(2);
});

test('a scan application that lost its reply is filed once', async ({ open, link, owner }) => {
  const page = await open({ ...owner, url: link.url }, '/scan');
  await withoutSocket(page);
  await enlargeText(page);
  await field(page, 'Estimated receipts').fill('120');
  await pressTwice(link, /^POST \/scan-requests/, button(page, 'Apply'), page.getByText(/^Offline/));
  await expect(text(page, 'Mailing instructions')).toBeInViewport();
  expect((await owner.get('/scan-requests')).items).toHaveLength(1);
});

test('a password change that lost its reply is not called a wrong password', async ({ open, link, owner }) => {
  const page = await open({ ...owner, url: link.url }, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await pressTwice(link, /^POST \/account\/password/, button(page, 'Save'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await signIn(owner.url, { email: owner.email, password: NEW_PASSWORD })).token).toBeTruthy();
});

test('a reset that lost its reply is not called a wrong code', async ({ open, ownServer, smtp }) => {
  const server = await ownServer({ SMTP_URL: smtp.url });
  const link = await weakLink(server.url);
  try {
    const { email } = await verifiedOwner(await signIn(server.url));
    const page = await open(link, '/forgot-password');
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send code').click();
    await expect.poll(() => smtp.to(email)).toHaveLength(1);
    await expect(field(page, 'Code')).toBeFocused();
    await page.keyboard.type(`${/\d{8}/.exec(smtp.to(email)[0].text)[0]}\n`);
    await expect(field(page, 'New password')).toBeFocused();
    await page.keyboard.type(NEW_PASSWORD);
    await pressTwice(link, /^POST \/auth\/password-reset\/confirm/, button(page, 'Change password and sign in'));
    await expect(page).toHaveURL(/home$/);
  } finally {
    link.close();
  }
});
