import { seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWholesaler, entryBody, newPhoto, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const server = useServer();

const LAST_JANUARY = `${shiftMonth(thisMonth(), -12).slice(0, 4)}-01-01`;
const APPLICATION = { fromDate: LAST_JANUARY, estCount: 120, returnOption: 'discard' };
const refused = (code) => ({ status: 409, body: { code } });

async function applied(fields = {}) {
  const owner = await verifiedOwner(server.operator);
  const request = await owner.post('/scan-requests', { ...APPLICATION, ...fields });
  const path = `/scan-requests/${request.id}`;
  return {
    owner,
    request,
    path,
    move: (status, more) => server.operator.send('PATCH', path, { status, ...more }),
    cancel: () => owner.send('POST', `${path}/cancel`),
    addPhoto: async (bytes?, id = randomUUID()) =>
      server.operator.send('POST', `${path}/receipts`, { id, photoUrl: await server.operator.upload(bytes) }),
  };
}

test('the start date runs from 1 January of last year to today', async () => {
  const { owner } = await applied({ fromDate: seoulDate() });
  const bad = [
    { fromDate: shiftDate(LAST_JANUARY, -1) },
    { fromDate: shiftDate(seoulDate(), 2) },
    { estCount: 0 },
    { estCount: 1.5 },
    { returnOption: 'keep' },
  ];
  for (const fields of bad) {
    const { status, body } = await owner.send('POST', '/scan-requests', { ...APPLICATION, ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
  }
  expect((await owner.get('/scan-requests')).items).toHaveLength(1);
});

test('a shop has one open request, however many it sends at once', async () => {
  const { owner, cancel } = await applied();
  const apply = () => owner.send('POST', '/scan-requests', APPLICATION);
  expect(await apply()).toMatchObject(refused('scan_already_open'));
  await cancel();
  expect((await Promise.all([apply(), apply()])).map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('she is told of mailing instructions and of each change to them, until the paper has come', async () => {
  const { owner, move } = await applied();
  for (const mailingInstructions of ['꽃길 1', '꽃길 1', '꽃길 2'])
    await move('awaiting_mail', { mailingInstructions });
  await move('received', { mailingInstructions: '꽃길 3' });
  const { items } = await owner.get('/messages');
  expect(items.map(({ body }) => body.split('\n')[1])).toEqual(['꽃길 2', '꽃길 1']);
});

test('a return address is kept only for a return', async () => {
  expect((await applied({ returnOption: 'return', returnAddress: '서울' })).request.returnAddress).toBe('서울');
  expect((await applied({ returnAddress: '서울' })).request.returnAddress).toBeNull();
});

test.each(['applied', 'awaiting_mail'])('she can cancel while %s, and that is final', async (status) => {
  const { move, cancel } = await applied();
  await move(status);
  expect((await cancel()).body.status).toBe('cancelled');
  expect((await cancel()).status).toBe(200);
  expect(await move('received')).toMatchObject(refused('scan_cancelled'));
});

test.each(['received', 'registering', 'done'])('she cannot cancel once %s', async (status) => {
  const { move, cancel } = await applied();
  await move(status);
  expect(await cancel()).toMatchObject(refused('scan_already_received'));
  expect(await move('applied')).toMatchObject(refused('scan_moved_on'));
});

test('of a cancellation and an arrival at the same moment, one wins', async () => {
  const { move, cancel } = await applied();
  const replies = await Promise.all([cancel(), move('received')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("another shop's request is out of reach", async () => {
  const [{ path }, { owner }] = [await applied(), await applied()];
  expect((await owner.send('GET', path)).status).toBe(404);
  expect((await owner.send('POST', `${path}/cancel`)).status).toBe(404);
});

test('scanned photos go through ordinary entry, and she sees how many are registered', async () => {
  const { operator } = server;
  const { owner, request, path, move, addPhoto } = await applied();
  await move('awaiting_mail', { mailingInstructions: '등기로\n보내 주세요' });
  expect(await addPhoto()).toMatchObject(refused('scan_not_taking_photos'));
  await move('received', { receivedCount: 2 });

  const bytes = await newPhoto();
  const captured = await uploadedReceipt(owner, { photoUrl: await owner.upload(bytes) });
  const [{ body: first }, { body: copy }] = [await addPhoto(), await addPhoto(bytes)];
  expect(first).toMatchObject({
    source: 'scan_proxy',
    status: 'uploaded',
    purchaseDate: LAST_JANUARY,
    scanRequestId: request.id,
  });
  expect((await addPhoto(undefined, first.id)).body).toEqual(first);
  expect((await owner.send('GET', first.photoUrl)).status).toBe(200);
  expect((await operator.get(`/receipts/${copy.id}/lookalikes`)).lookalikes).toMatchObject([{ id: captured.id }]);
  expect(await owner.get(path)).toMatchObject({ status: 'registering', registeredCount: 0, processingCount: 2 });
  expect(await move('done')).toMatchObject(refused('scan_still_processing'));

  await operator.put(`/receipts/${first.id}/entry`, entryBody({ wholesalerId: (await addWholesaler(operator)).id }));
  await operator.post(`/receipts/${copy.id}/reject`, { rejectReason: '중복' });
  await move('done');
  expect((await owner.get('/scan-requests')).items).toMatchObject([
    {
      status: 'done',
      mailingInstructions: '등기로\n보내 주세요',
      receivedCount: 2,
      registeredCount: 1,
      processingCount: 0,
      rejectedCount: 1,
    },
  ]);
  expect(await addPhoto()).toMatchObject(refused('scan_not_taking_photos'));
  await move('registering');
  expect((await addPhoto()).status).toBe(200);
});

test('an application that is sent twice makes one request, and its id reaches no other shop', async () => {
  const again = { ...APPLICATION, id: randomUUID() };
  const { owner, request } = await applied(again);
  expect(await owner.post('/scan-requests', again)).toEqual(request);
  expect((await owner.get('/scan-requests')).items).toHaveLength(1);
  const stranger = await verifiedOwner(server.operator);
  expect((await stranger.send('POST', '/scan-requests', { ...again, estCount: 1 })).status).toBe(404);
  expect((await owner.get('/scan-requests')).items).toEqual([request]);
});

test('an application that is changed and sent again counts as changed, until the team answers it', async () => {
  const first = { ...APPLICATION, id: randomUUID() };
  const { owner, move } = await applied(first);
  const changed = { ...first, returnOption: 'return', returnAddress: '서울 서초구' };
  expect(await owner.post('/scan-requests', changed)).toMatchObject(changed);
  await move('received');
  expect(await owner.post('/scan-requests', first)).toMatchObject(changed);
});

test("a rejected scan is the team's to replace, and is not among the owner's retakes", async () => {
  const { operator } = server;
  const { owner, move, addPhoto } = await applied();
  await move('received');
  const [mailed, own] = [(await addPhoto()).body, await uploadedReceipt(owner)];
  const photoUrl = await operator.upload();
  const rescan = ({ id }) => operator.send('PUT', `/receipts/${id}/scan`, { photoUrl });
  expect(await rescan(mailed)).toMatchObject(refused('receipt_not_rejected'));

  for (const { id } of [mailed, own]) await operator.post(`/receipts/${id}/reject`, { rejectReason: '흐림' });
  expect((await owner.get('/reports/home')).retakeCount).toBe(1);
  expect((await owner.get('/receipts?status=rejected&source=camera')).items).toMatchObject([{ id: own.id }]);

  expect((await rescan(own)).status).toBe(404);
  const { body } = await rescan(mailed);
  expect(body).toMatchObject({ status: 'uploaded', photoUrl, rejectReason: null });
  expect((await rescan(mailed)).body).toEqual(body);
  expect((await owner.send('GET', photoUrl)).status).toBe(200);
  expect((await owner.send('GET', mailed.photoUrl)).status).toBe(404);
});
