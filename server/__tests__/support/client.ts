// Calls a running server over HTTP, as any program would. It knows nothing of the server's insides.
import { bizRegNoCheckDigit } from '@flower/domain/bizRegNo';
import { seoulDate } from '@flower/domain/dates';
import { sum } from '@flower/domain/money';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const OPERATOR = { email: 'operator@example.com', password: 'operator password' };
export const PASSWORD = 'owner password';

export function newEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function newBizRegNo() {
  const nine = `${randomInt(101, 1000)}${randomInt(10, 100)}${randomInt(1000, 10000)}`;
  return nine + bizRegNoCheckDigit(nine);
}

/** A JPEG of noise, different each time. */
export function newPhoto(width = 60, height = 80) {
  return sharp(randomBytes(width * height), { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

export function fileForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export function client(url, token?) {
  /** Resolves to `{ status, headers, body }` whatever the status. A body that is not JSON is a Buffer. */
  async function send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes.toString()) : bytes };
  }
  /** Resolves to the body, and throws unless the call succeeded. */
  const succeed = (method) => async (path, body?) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const [get, post, put, patch, remove] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(succeed);
  const upload = async (bytes?) => (await post('/media', fileForm(bytes ?? (await newPhoto())))).url;
  return { url, token, send, get, post, put, patch, delete: remove, upload };
}

export async function signIn(url, credentials = OPERATOR) {
  return client(url, (await client(url).post('/auth/login', credentials)).token);
}

/** An owner's client with `email` and a pending `shop`. */
export async function pendingOwner(url, shopFields = {}) {
  const email = newEmail();
  const { token } = await client(url).post('/auth/signup', { email, password: PASSWORD, agreed: true });
  const owner = client(url, token);
  const shop = await owner.post('/shops', {
    name: '새벽꽃집',
    representative: '홍길동',
    bizRegNo: newBizRegNo(),
    invoiceEmail: email,
    certPhotoUrl: await owner.upload(),
    ...shopFields,
  });
  return { ...owner, email, shop };
}

export async function verifiedOwner(operator, shopFields = {}) {
  const owner = await pendingOwner(operator.url, shopFields);
  return { ...owner, shop: await operator.post(`/shops/${owner.shop.id}/review`, { status: 'verified' }) };
}

export function addWholesaler(operator, fields = {}) {
  const name = `장미상회 ${randomUUID().slice(0, 4)}`;
  return operator.post('/wholesalers', {
    name,
    marketName: '양재',
    isPartner: false,
    bizRegNo: newBizRegNo(),
    ...fields,
  });
}

export async function uploadedReceipt(owner, fields = {}) {
  return owner.post('/receipts', {
    id: randomUUID(),
    purchaseDate: seoulDate(),
    ...fields,
    photoUrl: fields.photoUrl ?? (await owner.upload()),
  });
}

/** The body of an entry. Give `wholesalerId`, and `amount` or `lines`. */
export function entryBody({ amount = 50_000, lines = [{ itemName: '장미', amount }], ...fields }) {
  return {
    purchaseDate: seoulDate(),
    taxType: 'exempt',
    supplyAmount: sum(lines.map((line) => line.amount)),
    lines,
    ...fields,
  };
}

export async function enteredReceipt(operator, owner, entry) {
  const { id } = await uploadedReceipt(owner);
  return operator.put(`/receipts/${id}/entry`, entryBody(entry));
}
