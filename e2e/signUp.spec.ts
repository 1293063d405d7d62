import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { client, newBizRegNo, newEmail, newPhoto, PASSWORD, pendingOwner } from '../server/__tests__/support/client';
import { button, chooseFiles, expect, field, test, text } from './support/fixtures';

const UNREACHABLE = 'The server could not be reached. Check your connection and try again.';
const jpeg = (buffer) => ({ name: 'certificate.jpg', mimeType: 'image/jpeg', buffer });

async function fillShop(page, { bizRegNo = newBizRegNo(), photo = undefined } = {}) {
  await field(page, 'Shop name').fill('새벽꽃집');
  await field(page, 'Representative').fill('홍길동');
  await field(page, 'Business registration number').fill(bizRegNo);
  await chooseFiles(button(page, 'Library'), jpeg(photo ?? (await newPhoto())));
  await expect(page.getByRole('img', { name: 'Business registration certificate' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'I agree' }).check();
}

async function fillSignUp(page, shop = {}, email = newEmail()) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await fillShop(page, shop);
  return email;
}

const logIn = (server, email) => client(server.url).send('POST', '/auth/login', { email, password: PASSWORD });
const accountOf = async (server, email) => client(server.url, (await logIn(server, email)).body.token);

test('acceptance 1: signing up with a valid number and a certificate leads to Pending', async ({
  open,
  sharedServer,
}) => {
  const page = await open(sharedServer);
  await button(page, 'Sign up').click();
  const sideways = await sharp({ create: { width: 8000, height: 6000, channels: 3, background: '#eee' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const email = await fillSignUp(page, { bizRegNo: '１２３-45 67891', photo: sideways });
  await button(page, 'Submit').click();
  await expect(text(page, 'pending')).toBeVisible();

  const owner = await accountOf(sharedServer, email);
  const { shop, needsAgreement } = await owner.get('/me');
  expect(needsAgreement).toBe(false);
  expect(shop).toMatchObject({ status: 'pending', bizRegNo: '1234567891', invoiceEmail: email });
  expect(await sharp(await owner.get(shop.certPhotoUrl)).metadata()).toMatchObject({ width: 1500, height: 2000 });
});

test('acceptance 2: a bad checksum shows the error and saves nothing', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-up');
  const email = await fillSignUp(page, { bizRegNo: '1234567890' });
  await button(page, 'Submit').click();
  await expect(text(page, 'Check the registration number.')).toBeVisible();
  expect((await logIn(sharedServer, email)).status).toBe(401);
});

test('nothing is saved without her agreement', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-up');
  const email = await fillSignUp(page);
  await page.getByRole('checkbox', { name: 'I agree' }).uncheck();
  await button(page, 'Submit').click();
  await expect(text(page, 'Agree to the terms and the privacy policy to sign up.')).toBeVisible();
  expect((await logIn(sharedServer, email)).status).toBe(401);
});

test('a missing or unreadable certificate is named', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-up');
  await button(page, 'Submit').click();
  await expect(text(page, 'Attach a photo of the business registration certificate.')).toBeVisible();
  await chooseFiles(button(page, 'Library'), {
    name: 'a.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('ftypheic'),
  });
  await expect(page.getByText('format cannot be read here')).toBeVisible();
});

test('a certificate of over 5 MB is sent as less, even if it is all noise', async ({ open, sharedServer }) => {
  const noise = sharp(randomBytes(2000 * 2000 * 3), { raw: { width: 2000, height: 2000, channels: 3 } });
  const photo = await noise.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
  expect(photo.length).toBeGreaterThan(5_000_000);
  const page = await open(sharedServer, '/sign-up');
  await fillSignUp(page, { photo });
  const [upload] = await Promise.all([page.waitForRequest('**/media'), button(page, 'Submit').click()]);
  await expect(text(page, 'pending')).toBeVisible();
  expect(Number(await upload.headerValue('content-length'))).toBeLessThan(5_000_000);
});

test('a failed upload keeps the form, and the next try carries on', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-up');
  await fillSignUp(page);
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit').click();
  await expect(text(page, UNREACHABLE)).toBeVisible();
  await expect(field(page, 'Shop name')).toHaveValue('새벽꽃집');
  await button(page, 'Submit').click();
  await expect(text(page, 'pending')).toBeVisible();
});

test('a lost reply to making the account does not strand it', async ({ open, sharedServer }) => {
  const page = await open(sharedServer, '/sign-up');
  await fillSignUp(page);
  await page.route('**/auth/signup', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Submit').click();
  await expect(text(page, UNREACHABLE)).toBeVisible();
  await button(page, 'Submit').click();
  await expect(text(page, 'pending')).toBeVisible();
});

test("someone else's e-mail is refused beside the field, and leaving asks first", async ({ open, sharedServer }) => {
  const email = newEmail();
  await client(sharedServer.url).post('/auth/signup', { email, password: 'another password' });
  const page = await open(sharedServer);
  await button(page, 'Sign up').click();
  await fillSignUp(page, {}, email);
  await button(page, 'Submit').click();
  await expect(text(page, 'This e-mail already has an account. Sign in instead.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/sign-in$/);
});

test('signing in to an account with no shop resumes sign-up', async ({ open, sharedServer }) => {
  const email = newEmail();
  await client(sharedServer.url).post('/auth/signup', { email, password: PASSWORD });
  const page = await open(sharedServer);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await fillShop(page);
  await button(page, 'Submit').click();
  await expect(text(page, 'pending')).toBeVisible();
  expect((await (await accountOf(sharedServer, email)).get('/me')).needsAgreement).toBe(false);
});

test('a rejected shop sees the note, resubmits, and reaches Home when verified', async ({ open, operator }) => {
  const owner = await pendingOwner(operator.url);
  const review = (body) => operator.post(`/shops/${owner.shop.id}/review`, body);
  const page = await open(owner, '/capture');
  await expect(text(page, 'pending')).toBeVisible();

  await review({ status: 'rejected', rejectNote: '사진이 흐려요' });
  await expect(page.getByText('사진이 흐려요')).toBeVisible();
  await button(page, 'Change details or photo').click();
  await chooseFiles(button(page, 'Library'), jpeg(await newPhoto(90, 120)));
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 90);
  await button(page, 'Submit again').click();
  await expect(text(page, 'pending')).toBeVisible();
  expect((await owner.get('/me')).shop.certPhotoUrl).not.toBe(owner.shop.certPhotoUrl);

  await review({ status: 'verified' });
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a correction made after a lost reply is saved', async ({ open, sharedServer }) => {
  const page = await open(sharedServer);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/app/sign-up');
  const email = await fillSignUp(page);
  await page.route('**/shops', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Submit').click();
  await expect(page.getByText('This may have gone through')).toBeVisible();
  await field(page, 'Shop name').fill('아침꽃집');
  await button(page, 'Submit').click();
  await expect(text(page, 'pending')).toBeVisible();
  expect((await (await accountOf(sharedServer, email)).get('/me')).shop.name).toBe('아침꽃집');
});

test('her own e-mail, if it has a shop, is refused and the form stays', async ({ open, sharedServer, owner }) => {
  const page = await open(sharedServer, '/sign-up');
  await button(page, 'Submit').click();
  await expect(field(page, 'Invoice e-mail')).toHaveAttribute('aria-invalid', 'true');
  await fillSignUp(page, {}, owner.email);
  await expect(field(page, 'Invoice e-mail')).toHaveAttribute('aria-invalid', 'false');
  await button(page, 'Submit').click();
  await expect(text(page, 'This e-mail already has an account. Sign in instead.')).toBeVisible();
  await expect(field(page, 'Shop name')).toHaveValue('새벽꽃집');
});

test('a number that another shop has verified is pointed out', async ({ open, owner }) => {
  const page = await open(await pendingOwner(owner.url, { bizRegNo: owner.shop.bizRegNo }));
  await expect(page.getByText(/^Another verified shop has this/)).toBeVisible();
});

test('a rejection shows in her open form, and an approval leaves it open to be saved', async ({ open, operator }) => {
  const owner = await pendingOwner(operator.url);
  const review = (body) => operator.post(`/shops/${owner.shop.id}/review`, body);
  const page = await open(owner);
  await button(page, 'Change details or photo').click();
  await field(page, 'Representative').fill('김장미');
  await field(page, 'Business registration number').fill(newBizRegNo());
  await review({ status: 'rejected', rejectNote: '대표자가 달라요' });
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('대표자가 달라요');
  await review({ status: 'verified' });
  await expect(page).toHaveURL(/home$/);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await owner.get('/me')).shop).toMatchObject({ representative: '김장미', bizRegNo: owner.shop.bizRegNo });
});
