import { seoulDate, shiftDate } from '@flower/domain/dates';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { photoKeys } from '../core/photos';
import { fromNow } from '../db/columns';
import { readingScores, sheetReadings } from '../db/schema/readings';
import { sweepReadings } from '../features/reading/tasks';
import { addWholesaler, enteredReceipt, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { connectSocket, useServer } from './support/server';
import { finishedReading, printedSlip } from './support/slip';

vi.setConfig({ testTimeout: 240_000 });
const server = useServer({ READER_MODELS: '' });

const LINES = [
  { itemName: '장미', quantity: 2, unitPrice: 12_000, amount: 24_000 },
  { itemName: '수국', quantity: 5, unitPrice: 3500, amount: 17_500 },
  { itemName: '소국', quantity: 3, unitPrice: 4500, amount: 13_500 },
];

test('a sideways slip is read, saves nothing, and is scored once against its entry', async () => {
  const { operator, services } = server;
  const [owner, { id: wholesalerId, bizRegNo }] = [await verifiedOwner(operator), await addWholesaler(operator)];
  const socket = await connectSocket(operator);
  const purchaseDate = shiftDate(seoulDate(), -3);
  const photo = await printedSlip({ bizRegNo, date: purchaseDate, lines: LINES, turn: 3 });
  const { id, photoUrl } = await uploadedReceipt(owner, { photoUrl: await owner.upload(photo) });
  await enteredReceipt(operator, owner, { wholesalerId, lines: LINES.slice(0, 2) });
  await services.db.delete(readingScores);

  const reading = await finishedReading(operator, id);
  expect(reading).toMatchObject({
    ...{ status: 'done', wholesalerId, purchaseDate, sheets: [{ url: photoUrl, turn: 3 }] },
    lines: [LINES[0], LINES[1], { ...LINES[2], itemName: null }],
  });
  // The upright slip's upper right is the stored photo's lower right.
  expect(reading.lines[0].marks.amount.place).toMatchObject({ x: expect.closeTo(0.7, 1), y: expect.closeTo(0.76, 1) });
  expect(JSON.stringify(reading)).not.toMatch(/\b55000\b/);
  expect(await owner.get(`/receipts/${id}`)).toMatchObject({
    status: 'uploaded',
    totalAmount: 0,
    version: 1,
    lines: [],
  });
  expect((await owner.send('GET', `/receipts/${id}/reading`)).status).toBe(403);
  await expect.poll(() => socket.heard.flatMap(([, { topics }]) => topics)).toContain('readings');

  const lines = [{ itemName: '리본', amount: 900 }, ...LINES];
  const save = () => operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId, lines }));
  await save().then(save);
  expect((await owner.get(`/receipts/${id}`)).turns).toEqual({ [photoUrl]: 270 });
  const longAgo = { day: shiftDate(seoulDate(), -30), field: 'amount', entered: 9, read: 9, kept: 9 };
  await services.db.insert(readingScores).values(longAgo);
  expect((await operator.get('/readings/accuracy')).fields.map(Object.values)).toEqual([
    ['wholesalerId', 1, 1, 1],
    ['purchaseDate', 1, 1, 0],
    ['itemName', 4, 2, 2],
    ['quantity', 3, 3, 3],
    ['unitPrice', 3, 3, 3],
    ['amount', 4, 3, 3],
  ]);
});

test('a damaged photo fails alone, and its retake is read, every sheet, until it has left the queue', async () => {
  const { operator, services } = server;
  const owner = await verifiedOwner(operator);
  const damaged = await owner.upload();
  await services.store.put(photoKeys(damaged).photo, Buffer.from('no photo'));
  const { id } = await uploadedReceipt(owner, { photoUrl: damaged });
  expect(await finishedReading(operator, id)).toMatchObject({ status: 'failed', wholesalerId: null, lines: [] });

  await operator.post(`/receipts/${id}/reject`, { rejectReason: '흐림' });
  await owner.patch(`/receipts/${id}`, {
    photoUrl: await owner.upload(await printedSlip({ lines: LINES.slice(0, 2), total: 0 })),
    pageUrls: [await owner.upload(await printedSlip({ lines: LINES.slice(2), total: 55_000 }))],
  });
  const { lines } = await finishedReading(operator, id);
  expect(lines.map(({ amount, marks }) => `${amount} on ${marks.amount.place.sheet}`)).toEqual([
    '24000 on 0',
    '17500 on 0',
    '13500 on 1',
  ]);

  const keptAfterAWeek = async () => {
    await services.db.update(sheetReadings).set({ readAt: fromNow(-7 * 86_400_000) });
    await services.jobs.wake(sweepReadings);
    return services.db.$count(sheetReadings, eq(sheetReadings.receiptId, id));
  };
  expect(await keptAfterAWeek()).toBe(2);
  await operator.post(`/receipts/${id}/reject`, { rejectReason: '흐림' });
  expect(await keptAfterAWeek()).toBe(0);
});

test('words that cannot be made into a draft do not stop the entry', async () => {
  const { operator, services } = server;
  const { id } = await uploadedReceipt(await verifiedOwner(operator));
  await finishedReading(operator, id);
  await services.db.update(sheetReadings).set({ page: {} }).where(eq(sheetReadings.receiptId, id));
  await operator.put(`/receipts/${id}/entry`, entryBody({ wholesalerId: (await addWholesaler(operator)).id }));
  expect(await operator.get(`/receipts/${id}`)).toMatchObject({ status: 'entered' });
});
