import { expect, test } from 'vitest';
import { photoKeys } from '../core/photos';
import { client, newBizRegNo, newEmail, PASSWORD, pendingOwner, verifiedOwner } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();
const review = (shop, body) => server.operator.send('POST', `/shops/${shop.id}/review`, body);

test.each(['1234567890', '0000000000', '12345', ''])(
  'the number "%s" is refused and nothing is saved',
  async (bizRegNo) => {
    const email = newEmail();
    const owner = client(server.url, (await server.stranger.post('/auth/signup', { email, password: PASSWORD })).token);
    const fields = { name: '꽃집', representative: '홍길동', invoiceEmail: email, certPhotoUrl: await owner.upload() };
    const reply = await owner.send('POST', '/shops', { ...fields, bizRegNo });
    expect(reply).toMatchObject({ status: 400, body: { fields: { bizRegNo: 'Check the registration number.' } } });
    expect((await owner.get('/me')).shop).toBeNull();
  },
);

test('a number is stored as ten digits and a name in composed form', async () => {
  const { shop } = await pendingOwner(server.url, {
    bizRegNo: '１２３-45 67891',
    name: ' 새벽\n꽃집 '.normalize('NFD'),
  });
  expect(shop).toMatchObject({ bizRegNo: '1234567891', name: '새벽 꽃집', status: 'pending' });
});

test('an account has one shop, and a registration number one verified shop', async () => {
  const first = await verifiedOwner(server.operator);
  expect((await first.send('POST', '/shops', first.shop)).body.code).toBe('shop_exists');
  const second = await pendingOwner(server.url, { bizRegNo: first.shop.bizRegNo });
  expect(await review(second.shop, { status: 'verified' })).toMatchObject({
    status: 409,
    body: { code: 'biz_reg_no_taken' },
  });
});

test('a rejected shop hears of it, corrects its photo and is pending again', async () => {
  const owner = await pendingOwner(server.url);
  const socket = await connectSocket(owner);
  await review(owner.shop, { status: 'rejected', rejectNote: '사진이 흐려요' });
  await expect.poll(() => socket.heard.flatMap(([, { topics }]) => topics)).toContain('me');
  expect((await owner.get('/me')).shop).toMatchObject({ status: 'rejected', rejectNote: '사진이 흐려요' });

  const shop = await owner.patch(`/shops/${owner.shop.id}`, { certPhotoUrl: await owner.upload(), status: 'verified' });
  expect(shop).toMatchObject({ status: 'pending', rejectNote: null });
  expect((await owner.send('GET', owner.shop.certPhotoUrl)).status).toBe(404);
});

test('details changed after the operator looked are not verified', async () => {
  const owner = await pendingOwner(server.url);
  await owner.patch(`/shops/${owner.shop.id}`, { bizRegNo: newBizRegNo() });
  expect((await review(owner.shop, { status: 'verified', version: owner.shop.version })).body.code).toBe(
    'stale_version',
  );
});

test("only an operator changes a verified shop's number, and a patch leaves other fields alone", async () => {
  const owner = await verifiedOwner(server.operator, { address: '서울' });
  const path = `/shops/${owner.shop.id}`;
  const bizRegNo = newBizRegNo();
  expect((await owner.send('PATCH', path, { bizRegNo })).body.code).toBe('biz_reg_no_locked');
  expect(await server.operator.patch(path, { bizRegNo })).toMatchObject({
    bizRegNo,
    status: 'verified',
    address: '서울',
  });
});

test('a checked certificate stays until an operator replaces it or takes the verification back', async () => {
  const owner = await verifiedOwner(server.operator);
  const [path, patch] = [`/shops/${owner.shop.id}`, { certPhotoUrl: await owner.upload() }];
  expect((await owner.send('PATCH', path, patch)).body.code).toBe('certificate_locked');
  expect((await owner.send('GET', owner.shop.certPhotoUrl)).status).toBe(200);
  expect((await review(owner.shop, { status: 'rejected' })).body.status).toBe('rejected');
  expect((await owner.send('GET', '/receipts')).status).toBe(403);
  expect(await owner.patch(path, patch)).toMatchObject({ ...patch, status: 'pending' });
});

test('a certificate that is stored larger than 5 MB is refused', async () => {
  const owner = await pendingOwner(server.url);
  const certPhotoUrl = await owner.upload();
  await server.services.store.put(photoKeys(certPhotoUrl).photo, Buffer.alloc(5_000_001));
  const reply = await owner.send('PATCH', `/shops/${owner.shop.id}`, { certPhotoUrl });
  expect(reply).toMatchObject({ status: 413, body: { code: 'certificate_too_large' } });
});

test('a pending owner learns that another shop is verified with her number', async () => {
  const first = await verifiedOwner(server.operator);
  const second = await pendingOwner(server.url, { bizRegNo: first.shop.bizRegNo });
  expect(await first.get(`/shops/${first.shop.id}/number-check`)).toEqual({ taken: false });
  expect(await second.get(`/shops/${second.shop.id}/number-check`)).toEqual({ taken: true });
});

test('a shop is found whatever its spacing, by initials, and by part of its number', async () => {
  const { shop } = await pendingOwner(server.url, { name: '봄날 꽃집' });
  for (const q of ['봄날꽃집', 'ㅂㄴ', shop.bizRegNo.slice(1)]) {
    expect((await server.operator.get(`/shops?q=${q}`)).items).toMatchObject([{ id: shop.id }]);
  }
});
