import { messageText } from '@flower/domain/receiptMessages';
import { PRESET_REASONS } from '@flower/domain/rejections';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addWholesaler, enteredReceipt, entryBody, newPhoto, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const DAY = '2026-05-04';
const server = useServer();
let operator, owner, wholesaler;
beforeEach(async () => {
  operator = server.operator;
  owner = await verifiedOwner(operator);
  wholesaler = await addWholesaler(operator, { isPartner: true });
  return () => owner.send('DELETE', '/account');
});

const visit = (fields = {}) => ({ wholesalerId: wholesaler.id, purchaseDate: DAY, ...fields });
const saved = (fields?) => enteredReceipt(operator, owner, visit(fields));
const enter = ({ id }, fields?) => operator.send('PUT', `/receipts/${id}/entry`, entryBody(visit(fields)));
const act = (action, { id }, body = {}) => operator.send('POST', `/receipts/${id}/${action}`, body);
const rejectCopy = (receipt, fields?) => act('reject', receipt, { rejectReason: '중복', duplicate: true, ...fields });
const read = ({ id }) => owner.get(`/receipts/${id}`);
const list = (query = '') => owner.get(`/receipts?totals=true&${query}`);
const queued = async () => (await operator.get('/queue/receipts')).items;
const messagesOn = async ({ id }) => (await owner.get(`/messages?receiptId=${id}`)).items;
const uploads = (count) => Promise.all(Array.from({ length: count }, () => owner.upload()));
const withSheets = ([photoUrl, ...pageUrls], fields = {}) =>
  uploadedReceipt(owner, { photoUrl, pageUrls, purchaseDate: DAY, ...fields });
const statusesOf = (urls) => Promise.all(urls.map(async (url) => (await operator.send('GET', url)).status));

async function copies(count) {
  const [photo, made] = [await newPhoto(), []];
  while (made.length < count) made.push(await uploadedReceipt(owner, { photoUrl: await owner.upload(photo) }));
  return made;
}

async function closeInvoice() {
  const { items } = await operator.post('/invoices', { yearMonth: DAY.slice(0, 7), shopId: owner.shop.id });
  return operator.post(`/invoices/${items[0].id}/issue`);
}

describe('duplicates', () => {
  test("two copies rejected at once as each other's duplicate leave one waiting", async () => {
    const replies = await Promise.all((await copies(2)).map((copy) => rejectCopy(copy)));
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['no_original', 'rejected']);
    expect(await queued()).toMatchObject([{ id: replies.find(({ status }) => status === 200).body.duplicateOf }]);
  });

  test("an original is never the receipt itself, a rejected one, another shop's or a guess", async () => {
    const [copy, unreadable] = [await uploadedReceipt(owner, visit()), await uploadedReceipt(owner)];
    await act('reject', unreadable, { rejectReason: '흐림' });
    const neighbours = await enteredReceipt(operator, await verifiedOwner(operator), visit());
    await saved({ amount: 1000 });
    await saved({ amount: 2000 });
    for (const duplicateOf of [copy.id, unreadable.id, neighbours.id, randomUUID(), undefined]) {
      expect((await rejectCopy(copy, { duplicateOf })).body.code).toBe('no_original');
    }
  });

  test.each([
    ['deleted', ({ id }) => owner.delete(`/receipts/${id}`)],
    ['rejected', (original) => act('reject', original, { rejectReason: '흐림' })],
  ])('when an original is %s, its oldest copy takes its place in the queue', async (_, end) => {
    const [original, heir, last] = await copies(3);
    await enter(original);
    for (const copy of [last, heir]) await rejectCopy(copy);
    expect((await read(original)).copyCount).toBe(2);
    await end(original);
    expect(await queued()).toMatchObject([{ id: heir.id }]);
    expect((await read(last)).duplicateOf).toBe(heir.id);
  });

  test('copies follow an original that proves a duplicate itself, and go with the purchase', async () => {
    const [first, second, third] = await copies(3);
    await rejectCopy(third, { duplicateOf: second.id });
    await rejectCopy(second, { duplicateOf: first.id });
    expect((await read(third)).duplicateOf).toBe(first.id);
    await owner.delete(`/receipts/${third.id}?scope=purchase`);
    expect((await list()).items).toEqual([]);
  });

  test('papers told apart are not asked about again, from either side', async () => {
    const [first, second] = [await saved(), await uploadedReceipt(owner)];
    await act('distinct', second, { distinctFrom: [first.id, randomUUID()] });
    for (const receipt of [second, first]) expect((await enter(receipt, { distinctFrom: [] })).status).toBe(200);
  });

  test('a merge queues the paper that it doubles, until it is told apart or its twin goes', async () => {
    const misspelt = await addWholesaler(operator, { bizRegNo: null });
    const pairOf = async (amount) => [await saved({ amount }), await saved({ amount, wholesalerId: misspelt.id })];
    const [[kept, doubled], [gone]] = [await pairOf(77_000), await pairOf(5000)];
    await operator.post(`/wholesalers/${misspelt.id}/merge`, { intoId: wholesaler.id });
    expect(await queued()).toHaveLength(2);
    await owner.delete(`/receipts/${gone.id}`);
    expect(await queued()).toMatchObject([{ id: doubled.id, recheck: 'duplicate' }]);

    expect((await act('settle', doubled)).body.code).toBe('probable_duplicate');
    await act('settle', doubled, { distinctFrom: [kept.id] });
    expect(await queued()).toEqual([]);
  });

  test('a save sent again is no conflict, until someone else has changed the receipt', async () => {
    const receipt = await uploadedReceipt(owner);
    const body = { version: receipt.version, saveId: randomUUID() };
    const first = await enter(receipt, body);
    expect((await enter(receipt, body)).body).toEqual({ ...first.body, version: 2 });
    await enter(receipt, { amount: 1 });
    expect((await enter(receipt, body)).body.code).toBe('stale_version');
  });
});

describe('sheets', () => {
  test('ten are kept in order with her words, exported, and removed with the account', async () => {
    const sheets = await uploads(11);
    await expect(withSheets(sheets)).rejects.toThrow('up to 10 sheets');
    sheets.pop();
    const words = { note: '카드로 냈어요', unlistedWholesaler: '3층 끝집' };
    expect(await read(await withSheets(sheets, words))).toMatchObject({ ...words, pageUrls: sheets.slice(1) });

    const zip = await JSZip.loadAsync(await owner.get('/reports/export?year=2026&format=zip'));
    expect(await Promise.all(zip.file(/\.jpg$/).map((file) => file.async('nodebuffer')))).toEqual(
      await Promise.all(sheets.map((url) => owner.get(url))),
    );
    await owner.delete('/account');
    expect(new Set(await statusesOf(sheets))).toEqual(new Set([404]));
  });

  test('a retake replaces every sheet, and a deletion removes them', async () => {
    const [a, b, c] = await uploads(3);
    const receipt = await withSheets([a, b]);
    await act('reject', receipt, { rejectReason: '둘째 장이 흐려요' });
    const retaken = await owner.patch(`/receipts/${receipt.id}`, { photoUrl: a, pageUrls: [c] });
    expect(retaken).toMatchObject({ status: 'uploaded', photoUrl: a, pageUrls: [c] });
    expect(await statusesOf([a, b, c])).toEqual([200, 404, 200]);
    await owner.delete(`/receipts/${receipt.id}`);
    expect(await statusesOf([a, c])).toEqual([404, 404]);
  });

  test('a later sheet sent again by itself is a duplicate', async () => {
    const photo = await newPhoto();
    const whole = await withSheets([await owner.upload(), await owner.upload(photo)]);
    expect((await rejectCopy(await withSheets([await owner.upload(photo)]))).body.duplicateOf).toBe(whole.id);
  });

  test('joining and parting keep every sheet, its turn and her notes', async () => {
    const [a, b, c] = await uploads(3);
    const [first, second] = [await withSheets([a], { note: '앞장' }), await withSheets([b, c], { note: '뒷장' })];
    await operator.put(`/receipts/${second.id}/turn`, { photoUrl: c, degrees: 90 });
    const joined = await act('join', first, { otherId: second.id });
    expect(joined.body).toMatchObject({ pageUrls: [b, c], note: '앞장 / 뒷장', turns: { [c]: 90 } });
    expect((await owner.send('POST', '/receipts', second)).body.code).toBe('receipt_deleted');

    expect((await act('part', first, { photoUrls: [a, b, c] })).body.code).toBe('no_sheet_left');
    const parting = { photoUrls: [c, a], saveId: randomUUID() };
    const { body } = await act('part', first, parting);
    expect(body).toMatchObject({
      kept: { photoUrl: b, pageUrls: [] },
      parted: { photoUrl: a, pageUrls: [c], turns: { [c]: 90 } },
    });
    expect((await act('part', first, parting)).body).toEqual(body);
    expect(await statusesOf([a, b, c])).toEqual([200, 200, 200]);
  });

  test('two papers in one photo are both counted', async () => {
    const receipt = await saved();
    const { parted } = (await act('part', receipt, { photoUrls: [receipt.photoUrl], shared: true })).body;
    await enter(parted, { amount: 7000, distinctFrom: [] });
    expect((await list()).totals.totalAmount).toBe(57_000);
  });

  test('joining entered receipts sums their invoice again and asks for a second look', async () => {
    const [first, second] = [await saved(), await saved({ amount: 7000 })];
    const invoice = await closeInvoice();
    expect((await act('join', first, { otherId: second.id })).body.code).toBe('receipt_on_closed_invoice');
    await operator.post(`/invoices/${invoice.id}/revise`, { reason: '한 영수증' });
    await act('join', first, { otherId: second.id });
    expect((await owner.get(`/invoices/${invoice.id}`)).totalAmount).toBe(50_000);
    expect(await queued()).toMatchObject([{ id: first.id, recheck: 'sheets' }]);
  });
});

describe('messages about a receipt', () => {
  const complain = ({ id }, fields?) => owner.post(`/receipts/${id}/complaint`, { text: '금액이 달라요', ...fields });

  test('a complaint is handed out like any task, and its correction tells her what changed', async () => {
    const receipt = await saved({ amount: 250_000 });
    const id = randomUUID();
    await Promise.all([complain(receipt, { id }), complain(receipt, { id })]);
    expect((await operator.post('/queue/next')).task.receipt).toMatchObject({
      id: receipt.id,
      complaint: '금액이 달라요',
    });
    expect((await enter(receipt, { version: receipt.version })).body.code).toBe('stale_version');
    await enter(receipt, { amount: 155_500 });

    expect(await queued()).toEqual([]);
    const [notice, ...earlier] = await messagesOn(receipt);
    expect(earlier).toMatchObject([{ id, senderRole: 'owner', about: { kind: 'complaint' } }]);
    expect(notice.body).toContain('합계: 250,000 → 155,500');
    expect(messageText(notice, 'en')).toBe(
      `Receipt of ${DAY} ${wholesaler.name}\nWe checked it and corrected it.\nTotal: 250,000 → 155,500\nItems: 장미 250,000 → 장미 155,500`,
    );
  });

  test('on a closed invoice it is settled unchanged, or corrected after a revision', async () => {
    const receipt = await saved();
    const invoice = await closeInvoice();
    for (const settle of [
      () => act('settle', receipt, { answer: '맞아요' }),
      () => enter(receipt, { answer: '맞아요' }),
    ]) {
      await complain(receipt);
      expect((await settle()).body).toMatchObject({ status: 'invoiced', invoiceId: invoice.id, complaint: null });
      expect((await messagesOn(receipt))[0].body).toContain('바뀐 내용은 없어요.\n맞아요');
    }

    await complain(receipt);
    expect((await enter(receipt, { amount: 5000 })).body.code).toBe('receipt_on_closed_invoice');
    await operator.post(`/invoices/${invoice.id}/revise`, { reason: '금액 정정' });
    await enter(receipt, { amount: 5000 });
    await act('settle', receipt);
    expect((await messagesOn(receipt))[0].body).toContain('50,000 → 5,000');
  });

  test('a complaint that leads to a split is answered once both halves are entered', async () => {
    const receipt = await saved({ amount: 40_000 });
    await complain(receipt);
    const { rest } = (await act('split', receipt, entryBody(visit({ amount: 30_000 })))).body;
    await enter(rest, { taxType: 'taxable', lines: [{ itemName: '화병', amount: 10_000 }] });
    expect((await owner.get('/messages')).items).toMatchObject([
      { body: expect.stringContaining('40,000 → 41,000') },
      { senderRole: 'owner' },
    ]);
  });

  test('a question and a rejection reach her once, in her language, and outlive the receipt', async () => {
    const receipt = await uploadedReceipt(owner);
    await expect(complain(receipt)).rejects.toThrow('receipt_not_entered');
    await act('question', receipt, { text: '어느 가게인가요?' });
    await Promise.all([1, 2].map(() => act('reject', receipt, { rejectReason: PRESET_REASONS.dark.en })));
    await owner.delete(`/receipts/${receipt.id}`);
    expect(await messagesOn(receipt)).toMatchObject([
      { receiptId: receipt.id, body: expect.stringContaining(PRESET_REASONS.dark.ko), about: { needsRetake: true } },
      { receiptId: receipt.id, body: '어느 가게인가요?', senderRole: 'operator' },
    ]);
  });
});

describe('the list', () => {
  test('a search finds an item, a wholesaler, her words or an amount, in her own shop only', async () => {
    const lines = [
      { itemName: '겹 작약', amount: 120_000 },
      { itemName: '수국', amount: 35_500 },
    ];
    const peonies = await saved({ lines });
    const farm = await saved({ wholesalerId: (await addWholesaler(operator, { name: '햇살농장' })).id });
    const noted = await uploadedReceipt(owner, { note: '결혼식 100% 카드', unlistedWholesaler: '끝집' });
    await enteredReceipt(operator, await verifiedOwner(operator), visit({ lines }));

    for (const [found, queries] of [
      [[peonies], ['겹작약', 'ㅈㅇ', '수국'.normalize('NFD'), '155,500원', '35500']],
      [[farm], ['햇살 농장', 'ㅎㅅㄴ']],
      [[noted], ['결혼 식', '끝집', '%']],
      [[], ['튤립', "_'", '15550']],
    ]) {
      for (const q of queries) {
        expect(
          (await list(`q=${encodeURIComponent(q)}`)).items.map(({ id }) => id),
          q,
        ).toEqual(found.map(({ id }) => id));
      }
    }
    expect(await list('q=작약')).toMatchObject({
      items: [{ firstItem: '겹 작약', lineCount: 2 }],
      totals: { count: 1, totalAmount: 155_500 },
    });
    expect((await list('q=수국')).items).toMatchObject([{ firstItem: '수국', lineCount: 2 }]);
  });

  test('a day that runs over two pages has its whole subtotal on both', async () => {
    for (const amount of [1000, 2000]) await saved({ amount });
    await uploadedReceipt(owner, { purchaseDate: DAY });
    await saved({ amount: 4000, purchaseDate: '2026-05-01' });
    const day = { purchaseDate: DAY, count: 3, totalAmount: 3000, receiptCount: 2, processingCount: 1 };
    const first = await list('limit=2');
    expect(first).toMatchObject({ days: [day], totals: { count: 4, totalAmount: 7000, receiptCount: 3 } });
    expect((await list(`limit=2&cursor=${first.nextCursor}`)).days).toMatchObject([day, { totalAmount: 4000 }]);
  });
});
