// A little of everything that the product stores, made and read back over its API alone.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { sha256 } from '../../core/secrets';
import {
  addWholesaler,
  enteredReceipt,
  fileForm,
  PASSWORD,
  pendingOwner,
  signIn,
  uploadedReceipt,
  verifiedOwner,
} from './client';

const MONTH = '2026-05';
const AWKWARD_TEXT = '장미 "특" \\ 🌹\n둘째 줄\u2028\'; --';

export const somePdf = () => Buffer.from(`%PDF-1.4\n% ${randomUUID()}\nstartxref\n0\n%%EOF\n`);

/** Needs a server with mail set up. Resolves to the owner, whose `credentials` sign her in again. */
export async function tellStory(operator) {
  const owner = await verifiedOwner(operator);
  await pendingOwner(operator.url);
  const partner = await addWholesaler(operator, { isPartner: true, defaultTaxType: 'taxable' });
  const other = await addWholesaler(operator);
  const purchaseDate = `${MONTH}-08`;
  const lines = [
    { itemName: '리본', quantity: 2.5, unitPrice: 4000, amount: 10_000 },
    { itemName: '결품', amount: -1000 },
  ];
  await enteredReceipt(operator, owner, { wholesalerId: partner.id, purchaseDate, taxType: 'taxable', lines });
  await enteredReceipt(operator, owner, { wholesalerId: other.id, purchaseDate });
  await operator.post(`/receipts/${(await uploadedReceipt(owner, { purchaseDate })).id}/reject`, {
    rejectReason: '흐려요',
  });
  await owner.delete(`/receipts/${(await uploadedReceipt(owner, { purchaseDate })).id}`);
  await uploadedReceipt(owner, { purchaseDate });

  const { items } = await operator.post('/invoices', { yearMonth: MONTH, shopId: owner.shop.id });
  const invoice = `/invoices/${items.find(({ wholesalerId }) => wholesalerId === partner.id).id}`;
  await operator.post(`${invoice}/issue`);
  await operator.post(`${invoice}/revise`, { reason: '품목 정정' });
  await operator.post(`${invoice}/issue`);
  await operator.post(`${invoice}/pdf`, fileForm(somePdf(), 'invoice.pdf'));
  await operator.post(`${invoice}/email`);
  for (let tries = 0; (await owner.get(invoice)).status !== 'emailed'; tries += 1) {
    if (tries === 600) throw new Error('The invoice was not e-mailed');
    await pause(100);
  }

  await owner.post('/scan-requests', {
    fromDate: `${new Date().getUTCFullYear() - 1}-12-31`,
    estCount: 120,
    returnOption: 'discard',
  });
  const socket = io(owner.url, { transports: ['websocket'], auth: { token: owner.token }, forceNew: true });
  const message = { id: randomUUID(), body: AWKWARD_TEXT, attachmentUrl: await owner.upload() };
  const sent = await socket.emitWithAck('message:send', message).finally(() => socket.close());
  if (!sent.ok) throw new Error(JSON.stringify(sent));
  return { ...owner, credentials: { email: owner.email, password: PASSWORD } };
}

/** Only what was stored: due dates, stages and the like are worked out afresh, and may change with the calendar. */
const STORED_FIELDS = `id name representative bizRegNo invoiceEmail status wholesalerId invoiceId purchaseDate yearMonth
  taxType supplyAmount vatAmount totalAmount lines rejectReason revision issuedAt emailedAt body sentAt fromDate estCount`.split(
  /\s+/,
);
const stored = (record) =>
  Object.fromEntries(STORED_FIELDS.filter((name) => name in record).map((name) => [name, record[name]]));

/** What the story's owner sees when she signs in, with each file as its hash. */
export async function readStory(url, credentials) {
  const owner = await signIn(url, credentials);
  const list = async (path) => (await owner.get(path)).items;
  const [{ shop }, messages, invoices] = [await owner.get('/me'), await list('/messages'), await list('/invoices')];
  const receipts = await Promise.all((await list('/receipts')).map(({ id }) => owner.get(`/receipts/${id}`)));
  const paths = [
    shop.certPhotoUrl,
    ...receipts.flatMap(({ photoUrl }) => [photoUrl, `${photoUrl}?size=thumb`]),
    ...messages.map(({ attachmentUrl }) => attachmentUrl).filter(Boolean),
    ...invoices.filter(({ status }) => status === 'emailed').map(({ id }) => `/invoices/${id}/pdf`),
  ];
  return {
    shop: stored(shop),
    receipts: receipts.map(stored),
    invoices: invoices.map(stored),
    messages: messages.map(stored),
    scanRequests: (await list('/scan-requests')).map(stored),
    total: (await owner.get(`/reports/wholesalers?from=${MONTH}-01&to=${MONTH}-31`)).totalAmount,
    files: await Promise.all(paths.map(async (path) => [path, sha256(await owner.get(path))])),
  };
}
