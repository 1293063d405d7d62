import { thisMonth } from '@flower/domain/dates';
import { sum } from '@flower/domain/money';
import { updatedDirectory } from '@flower/domain/wholesalerDirectory';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SYSTEM } from '../core/actors';
import { change } from '../core/change';
import { defineEvent } from '../core/events';
import { merging } from '../ledger/merge';
import { addWholesaler, enteredReceipt, newBizRegNo, uploadedReceipt, verifiedOwner } from './support/client';
import { connectSocket, useServer } from './support/server';

const server = useServer();

const add = (fields) =>
  server.operator.send('POST', '/wholesalers', { marketName: '양재', isPartner: false, ...fields });
const edit = ({ id }, patch) => server.operator.send('PATCH', `/wholesalers/${id}`, patch);
const merge = (from, into) => server.operator.send('POST', `/wholesalers/${from.id}/merge`, { intoId: into.id });
const search = async (q, more = '') =>
  (await server.operator.get(`/wholesalers?q=${encodeURIComponent(q)}${more}`)).items.map(({ name }) => name);
const refused = (status, code) => ({ status, body: { code } });

/** A shop that bought from each wholesaler this month, and the month's invoices. */
async function invoicedShop(...wholesalers) {
  const owner = await verifiedOwner(server.operator);
  for (const { id } of wholesalers) await enteredReceipt(server.operator, owner, { wholesalerId: id, amount: 10_000 });
  const { items } = await server.operator.post('/invoices', { yearMonth: thisMonth(), shopId: owner.shop.id });
  return { owner, invoices: wholesalers.map(({ id }) => items.find(({ wholesalerId }) => wholesalerId === id)) };
}

describe('the directory', () => {
  test('search finds initials, decomposed text, a market and a number, a page at a time', async () => {
    const bizRegNo = newBizRegNo();
    await add({ name: '튤립 나라'.normalize('NFD'), marketName: '경부선 3층', bizRegNo });
    await add({ name: '튤립농원' });
    for (const q of ['ㅌㄹㄴㄹ', '튤립나'.normalize('NFD'), '경부선', `${bizRegNo.slice(0, 3)}-${bizRegNo.slice(3)}`]) {
      expect(await search(q)).toEqual(['튤립 나라']);
    }
    const first = await server.operator.get(`/wholesalers?q=${encodeURIComponent('튤립')}&limit=1`);
    const rest = await search('튤립', `&cursor=${first.nextCursor}`);
    expect([first.items[0].name, ...rest].sort()).toEqual(['튤립 나라', '튤립농원']);
    expect(await search('%')).toEqual([]);
  });

  test('a repeat makes no second wholesaler, and a respelling is refused', async () => {
    const [first, again] = await Promise.all([add({ name: 'Lily 상회' }), add({ name: 'Lily 상회' })]);
    expect(again.body).toEqual(first.body);
    expect(await add({ name: 'lily상회' })).toMatchObject(refused(409, 'wholesaler_exists'));
    const elsewhere = await add({ name: 'Lily 상회', marketName: '남대문' });
    expect(elsewhere.status).toBe(200);
    expect(await edit(elsewhere.body, { marketName: '양재' })).toMatchObject(refused(409, 'wholesaler_exists'));
  });

  test('namesakes with different numbers are two wholesalers', async () => {
    await add({ name: '동명상회', bizRegNo: newBizRegNo() });
    await add({ name: '동명상회', bizRegNo: newBizRegNo() });
    expect(await search('동명상회')).toHaveLength(2);
  });

  test('an edit changes only what it names, and a partner keeps her number', async () => {
    const wholesaler = await addWholesaler(server.operator, { isPartner: true, phone: '02-000-0000', address: '서울' });
    expect((await edit(wholesaler, { address: '' })).body).toEqual({ ...wholesaler, address: null });
    expect((await edit(wholesaler, {})).body).toEqual({ ...wholesaler, address: null });
    expect(await edit(wholesaler, { bizRegNo: null })).toMatchObject(refused(400, 'partner_needs_biz_reg_no'));
    expect((await edit({ id: randomUUID() }, {})).status).toBe(404);
  });

  test('an inactive wholesaler leaves the list, and a queued capture can still name it', async () => {
    const { body: wholesaler } = await add({ name: '폐업상회' });
    await edit(wholesaler, { active: false });
    expect(await search('폐업상회')).toEqual([]);
    expect(await search('폐업상회', '&includeInactive=true')).toEqual(['폐업상회']);
    expect(await add({ name: '폐업상회' })).toMatchObject(refused(409, 'wholesaler_exists_inactive'));
    const receipt = await uploadedReceipt(await verifiedOwner(server.operator), { wholesalerId: wholesaler.id });
    expect(receipt.wholesalerName).toBe('폐업상회');
  });

  test("ending a partnership hands the wholesaler's open invoices to their owners, on a desk that is open too", async () => {
    const wholesaler = await addWholesaler(server.operator, { isPartner: true });
    const { owner } = await invoicedShop(wholesaler);
    const [{ yearMonth }] = (await owner.get('/invoices')).items;
    const desk = () => server.operator.get(`/invoices/desk?yearMonth=${yearMonth}&wholesalerId=${wholesaler.id}`);
    expect((await desk()).counts.self_issue).toBe(0);
    await edit(wholesaler, { isPartner: false });
    expect((await owner.get('/invoices')).items).toMatchObject([{ status: 'self_issue' }]);
    expect((await desk()).counts.self_issue).toBe(1);
  });
});

describe("a phone's copy", () => {
  const since = (version) => server.operator.get(`/wholesalers/directory?since=${version}`);

  test('follows additions, edits and merges by fetching only those', async () => {
    const [from, into] = [(await add({ name: '수국 농장' })).body, (await add({ name: '수국농원' })).body];
    const held = updatedDirectory(undefined, await since(''));
    expect((await since(held.version)).items).toEqual([]);
    await edit((await add({ name: '안개상회' })).body, { active: false });
    await merge(from, into);
    const update = await since(held.version);
    expect(update.items).toHaveLength(2);
    expect(update.items.find(({ id }) => id === into.id).formerNames).toEqual(['수국 농장']);
    const byId = ({ items }) => Object.fromEntries(items.map((item) => [item.id, item]));
    expect(byId(updatedDirectory(held, update))).toEqual(byId(await since('')));
  });

  test('is replaced whole, and compressed, if its version is not known, as after a restore', async () => {
    await Promise.all(Array.from({ length: 10 }, () => addWholesaler(server.operator)));
    const { body, headers } = await server.operator.send('GET', `/wholesalers/directory?since=${randomUUID()}`);
    expect([body.whole, headers.get('content-encoding')]).toEqual([true, 'gzip']);
  });

  test('hears nothing of a new phone number, and only of the directory after a new name', async () => {
    const wholesaler = await addWholesaler(server.operator);
    const { heard } = await connectSocket((await invoicedShop(wholesaler)).owner);
    await edit(wholesaler, { phone: '02-222-2222' });
    await edit(wholesaler, { name: '새이름상회' });
    // An announcement of the test's own shows that all the earlier ones have arrived.
    await change(server.services, SYSTEM, [], (tx) => tx.emit(defineEvent(['me'], 'everyone')));
    await expect.poll(() => heard.flatMap(([, { topics = [] }]) => topics)).toEqual(['wholesalers', 'me']);
  });
});

describe('merging', () => {
  test('the old spelling finds the kept wholesaler, and adding it again makes no new one', async () => {
    const [from, into] = [(await add({ name: '해쌀농장' })).body, (await add({ name: '햇살농원' })).body];
    await merge(from, into);
    expect(await search('해쌀')).toEqual(['햇살농원']);
    for (const marketName of ['양재', '']) expect((await add({ name: '해쌀 농장', marketName })).body).toEqual(into);
    expect((await add({ name: '해쌀농장', marketName: '부산' })).body.id).not.toBe(into.id);
  });

  test('a paper entered under both spellings comes before the operator, and its history says merged', async () => {
    const [from, into] = [
      await addWholesaler(server.operator),
      await addWholesaler(server.operator, { bizRegNo: null }),
    ];
    const { owner } = await invoicedShop(into, from);
    const [later] = (await owner.get(`/receipts?wholesalerId=${from.id}`)).items;
    await merge(from, into);
    expect((await server.operator.get(`/receipts/${later.id}`)).recheck).toBe('duplicate');
    expect((await server.operator.get(`/receipts/${later.id}/history`)).items[0].action).toBe('merged');
  });

  test('receipts move, open invoices combine, and the old id still resolves', async () => {
    const from = await addWholesaler(server.operator, { isPartner: true, phone: '02-111-1111', address: '옛 주소' });
    const into = await addWholesaler(server.operator, { bizRegNo: null, address: '새 주소' });
    const { owner } = await invoicedShop(from, into);

    const kept = { ...into, bizRegNo: from.bizRegNo, isPartner: true, phone: from.phone };
    expect((await merge(from, into)).body).toEqual(kept);
    expect((await merge(from, into)).body).toEqual(kept);
    expect(await owner.get(`/wholesalers/${from.id}`)).toEqual(kept);
    expect(await search(from.name, '&includeInactive=true')).toEqual([into.name]);
    const invoices = await owner.get(`/invoices?wholesalerId=${from.id}`);
    expect(invoices.items).toMatchObject([{ wholesalerId: into.id, totalAmount: 20_000 }]);
    expect((await uploadedReceipt(owner, { wholesalerId: from.id })).wholesalerId).toBe(into.id);
    expect((await owner.get(`/receipts?wholesalerId=${from.id}`)).items).toHaveLength(3);
    expect(await edit(from, { phone: '1' })).toMatchObject(refused(409, 'wholesaler_merged'));
  });

  test('a chain of merges leads to the last wholesaler, and cannot loop', async () => {
    const [a, b, c] = await Promise.all([1, 2, 3].map(() => addWholesaler(server.operator, { bizRegNo: null })));
    const { owner } = await invoicedShop(a);
    await merge(a, b);
    await merge(b, c);
    expect((await owner.get(`/receipts?wholesalerId=${a.id}`)).items).toMatchObject([{ wholesalerId: c.id }]);
    expect(await merge(c, a)).toMatchObject(refused(409, 'merge_into_itself'));
  });

  test('two registration numbers are refused', async () => {
    const [from, into] = [await addWholesaler(server.operator), await addWholesaler(server.operator)];
    expect(await merge(from, into)).toMatchObject(refused(409, 'merge_numbers_differ'));
  });

  test('a collision with a closed invoice is refused, and changes nothing', async () => {
    const from = await addWholesaler(server.operator, { isPartner: true });
    const into = await addWholesaler(server.operator, { bizRegNo: null });
    const { owner, invoices } = await invoicedShop(from, into);
    await server.operator.post(`/invoices/${invoices[0].id}/issue`);
    expect(await merge(from, into)).toMatchObject(refused(409, 'merge_invoices_collide'));
    expect(await owner.get(`/wholesalers/${from.id}`)).toEqual(from);
    expect(await owner.get(`/wholesalers/${into.id}`)).toEqual(into);
    expect((await owner.get(`/receipts?wholesalerId=${from.id}`)).items).toHaveLength(1);
  });
});

// Last in its file, because it stops the server's background work.
test('a large merge outlasts its call, counts each purchase once meanwhile, and is finished by its stored task', async () => {
  const from = await addWholesaler(server.operator, { isPartner: true });
  const into = await addWholesaler(server.operator, { bizRegNo: null });
  const [busy, idle] = [await invoicedShop(from, into), await invoicedShop(from, into)];
  await server.services.db.execute(sql`
    with owners as (
      insert into users (email, password_hash, role)
      select n || '@many.example.com', '', 'owner' from generate_series(1, 60) n returning id),
    many as (
      insert into shops (owner_id, name, representative, biz_reg_no, invoice_email, cert_photo_url)
      select id, '꽃집', '홍길동', '1234567891', 'a@example.com', ${idle.owner.shop.certPhotoUrl} from owners returning *)
    insert into receipts (id, shop_id, wholesaler_id, photo_url, purchase_date)
    select gen_random_uuid(), id, ${from.id}, cert_photo_url, '2025-05-01' from many`);
  await server.services.jobs.stop();
  const running = async () => (await server.operator.get('/wholesalers/merges')).items;
  const totals = async ({ owner }, list) =>
    (await owner.get(`/${list}?wholesalerId=${into.id}`)).items.map(({ totalAmount }) => totalAmount);

  await merge(from, into);
  expect(await running()).toMatchObject([{ fromId: from.id, shopsLeft: 62 }]);
  expect(await totals(idle, 'receipts')).toEqual([10_000, 10_000]);
  expect(sum(await totals(idle, 'invoices'))).toBe(20_000);
  const third = await addWholesaler(server.operator, { bizRegNo: null });
  expect(await merge(into, third)).toMatchObject(refused(409, 'merge_running'));

  await uploadedReceipt(busy.owner);
  expect(await totals(busy, 'invoices')).toEqual([20_000]);

  await merging.run(server.services, new AbortController().signal);
  expect(await running()).toEqual([]);
  expect(await totals(idle, 'invoices')).toEqual([20_000]);
});
