import { addWholesaler, enteredReceipt, entryBody, verifiedOwner } from './client';

/** A new shop that buys from a new wholesaler in `yearMonth`, with shorthands for that pair. */
export async function tradingPair(operator, { yearMonth = '2025-05', wholesaler: wholesalerFields, shop } = {}) {
  const owner = await verifiedOwner(operator, shop);
  const wholesaler = await addWholesaler(operator, { isPartner: true, representative: '김도매', ...wholesalerFields });
  const entry = (amount, fields) => ({
    wholesalerId: wholesaler.id,
    purchaseDate: `${yearMonth}-15`,
    amount,
    ...fields,
  });
  const buy = (amount = 50_000, fields = {}) => enteredReceipt(operator, owner, entry(amount, fields));
  const create = async (scope = {}) =>
    (await operator.post('/invoices', { yearMonth, shopId: owner.shop.id, ...scope })).items;
  return {
    owner,
    wholesaler,
    buy,
    create,
    correct: ({ id }, amount, fields = {}) =>
      operator.send('PUT', `/receipts/${id}/entry`, entryBody(entry(amount, fields))),
    /** Buys once for each amount and returns the month's one invoice. */
    async invoice(...amounts) {
      for (const amount of amounts) await buy(amount);
      return (await create({ wholesalerId: wholesaler.id }))[0];
    },
  };
}
