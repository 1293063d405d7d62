import { addStall, enteredReceipt, entryBody, verifiedOwner } from './client';

/** A new shop that buys from a new stall in `yearMonth`, with shorthands for that pair. */
export async function tradingPair(operator, { yearMonth = '2025-05', stall: stallFields, shop } = {}) {
  const owner = await verifiedOwner(operator, shop);
  const stall = await addStall(operator, { isPartner: true, representative: '김도매', ...stallFields });
  const entry = (amount, fields) => ({ wholesalerId: stall.id, purchaseDate: `${yearMonth}-15`, amount, ...fields });
  const buy = (amount = 50_000, fields = {}) => enteredReceipt(operator, owner, entry(amount, fields));
  const create = async (scope = {}) =>
    (await operator.post('/invoices', { yearMonth, shopId: owner.shop.id, ...scope })).items;
  return {
    owner,
    stall,
    buy,
    create,
    correct: ({ id }, amount, fields = {}) =>
      operator.send('PUT', `/receipts/${id}/entry`, entryBody(entry(amount, fields))),
    /** Buys once for each amount and returns the month's one invoice. */
    async invoice(...amounts) {
      for (const amount of amounts) await buy(amount);
      return (await create({ wholesalerId: stall.id }))[0];
    },
  };
}
