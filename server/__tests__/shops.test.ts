import { expect, test } from 'vitest';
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
