import { setTimeout as pause } from 'node:timers/promises';
import { readSheet } from 'read-excel-file/node';
import { addWholesaler, enteredReceipt, entryBody, newEmail, verifiedOwner } from './client';

/** A browser with no script on a request's page. Each call resolves to `{ status, headers, text, bytes }`. */
export function wholesalerPage(url) {
  async function send(path, body?) {
    const reply = await fetch(
      path.startsWith('/r/') ? new URL(path, url) : url + path,
      body && { method: 'POST', body },
    );
    const bytes = Buffer.from(await reply.arrayBuffer());
    return { status: reply.status, headers: reply.headers, text: bytes.toString(), bytes };
  }
  const post = (path, fields = {}) => send(path, new URLSearchParams(fields));
  return {
    get: (path = '') => send(path),
    post,
    issuedAll: (payment = 'paid') => post('/issued', { payment }),
    /** The path of each row, in the order of the request's own `rows`. */
    rowPaths: async () => (await send('')).text.match(/\/r\/[\w-]+\/rows\/\d+/g) ?? [],
    upload(path, files) {
      const form = new FormData();
      for (const [name, bytes] of Object.entries(files)) form.append('file', new Blob([bytes]), name);
      return send(path, form);
    },
  };
}

/** What a bulk-issue file would have Hometax issue. */
export async function hometaxRows(bytes) {
  const table = await readSheet(Buffer.from(bytes), '엑셀업로드양식');
  return table.slice(6).map((row) => {
    const taxType = row[0] === '01' ? 'taxable' : 'exempt';
    const totalAmount = Number(row[19]) + (taxType === 'taxable' ? Number(row[20]) : 0);
    return {
      supplierNo: row[2],
      buyerNo: row[10],
      yearMonth: `${row[1].slice(0, 4)}-${row[1].slice(4, 6)}`,
      taxType,
      totalAmount,
      payment: row.at(-1),
    };
  });
}

export async function attachedRows({ attachments }) {
  const sheets = attachments.filter(({ filename }) => filename.endsWith('.xlsx'));
  return (await Promise.all(sheets.map(({ content }) => hometaxRows(content)))).flat();
}

/** A new partner with an e-mail address, and shorthands for one month of its. */
export async function partnerMonth(operator, { yearMonth = '2025-05', ...fields } = {}) {
  const partner = await addWholesaler(operator, {
    isPartner: true,
    representative: '김도매',
    email: newEmail(),
    ...fields,
  });
  const scope = { yearMonth, wholesalerId: partner.id };
  const query = new URLSearchParams(scope);
  const entry = (amount, more) => ({ wholesalerId: partner.id, purchaseDate: `${yearMonth}-01`, amount, ...more });
  const requests = async () => (await operator.get(`/invoice-requests?${query}`)).items;
  async function mailed() {
    while ((await requests()).some(({ delivery }) => delivery === 'sending')) await pause(50);
  }
  return {
    partner,
    requests,
    mailed,
    create: () => operator.post('/invoices', scope),
    plan: () => operator.get(`/invoices/hometax?${query}`),
    preview: () => operator.get(`/invoice-requests/preview?${query}`),
    state: async () => (await operator.get(`/invoices/desk?${query}`)).groups[0].partnerState,
    issueConfirmed: () => operator.post('/invoices/issue-confirmed', scope),
    /** Resolves, once its e-mail has an end, to the request with its `rows` and its `page`, or to nothing. */
    async send() {
      const [sent] = (await operator.post('/invoice-requests', scope)).items;
      await mailed();
      return sent && { ...(await operator.get(`/invoice-requests/${sent.id}`)), page: wholesalerPage(sent.url) };
    },
    /** A new shop with one purchase. */
    async shop(name, amount, more = {}) {
      const owner = await verifiedOwner(operator, { name });
      const buy = (won, others = {}) => enteredReceipt(operator, owner, entry(won, others));
      const receipt = await buy(amount, more);
      const invoice = async () => operator.get(`/invoices/${(await owner.get('/invoices')).items[0].id}`);
      return {
        owner,
        receipt,
        buy,
        invoice,
        correct: (won, others = {}) => operator.put(`/receipts/${receipt.id}/entry`, entryBody(entry(won, others))),
        act: async (move, body = {}) =>
          (await operator.send('POST', `/invoices/${(await invoice()).id}/${move}`, body)).body,
      };
    },
  };
}
