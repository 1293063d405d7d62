import { thisMonth } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addWholesaler, enteredReceipt, newBizRegNo, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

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

  test("ending a partnership hands the wholesaler's open invoices to their owners", async () => {
    const wholesaler = await addWholesaler(server.operator, { isPartner: true });
    const { owner } = await invoicedShop(wholesaler);
    await edit(wholesaler, { isPartner: false });
    expect((await owner.get('/invoices')).items).toMatchObject([{ status: 'self_issue' }]);
  });
});

describe('merging', () => {
  test('receipts move, open invoices combine, and the old id still resolves', async () => {
    const from = await addWholesaler(server.operator, { isPartner: true, phone: '02-111-1111', address: '옛 주소' });
    const into = await addWholesaler(server.operator, { bizRegNo: null, address: '새 주소' });
    const { owner } = await invoicedShop(from, into);

    const kept = { ...into, bizRegNo: from.bizRegNo, isPartner: true, phone: from.phone };
    expect((await merge(from, into)).body).toEqual(kept);
    expect((await merge(from, into)).body).toEqual(kept);
    expect(await owner.get(`/wholesalers/${from.id}`)).toEqual(kept);
    expect(await search(from.name, '&includeInactive=true')).toEqual([]);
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
