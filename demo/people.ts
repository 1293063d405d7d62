// The demo's people, and what they do through the API.
import type { SignedIn } from '@flower/domain/accounts';
import type { Acknowledgement } from '@flower/domain/chat';
import { MESSAGE_READ, MESSAGE_SEND } from '@flower/domain/live';
import { sum } from '@flower/domain/money';
import type { Receipt } from '@flower/domain/receipts';
import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { drawCertificate, drawReceipt } from './drawing';
import { unitOf, type Purchase, type shopDetails } from './market';
import type { Random } from './random';

const SCANNED_SO_FAR = 2;

export interface Person {
  url: string;
  token: string;
  api: AxiosInstance;
}

export interface Owner extends Person {
  shopId: string;
}

export async function signedIn(url: string, path: string, body: object): Promise<Person> {
  const { token } = (await axios.post<SignedIn>(path, body, { baseURL: url, proxy: false })).data;
  return {
    url,
    token,
    api: axios.create({ baseURL: url, proxy: false, headers: { authorization: `Bearer ${token}` } }),
  };
}

async function upload({ api }: Person, photo: Buffer): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([photo]), 'photo.jpg');
  return (await api.post('/media', form)).data.url;
}

export async function signUp(
  url: string,
  password: string,
  details: ReturnType<typeof shopDetails>,
  random: Random,
): Promise<Owner> {
  const person = await signedIn(url, '/auth/signup', { email: details.invoiceEmail, password, agreed: true });
  const certPhotoUrl = await upload(person, await drawCertificate(details, random));
  return { ...person, shopId: (await person.api.post('/shops', { ...details, certPhotoUrl })).data.id };
}

/** Sends one receipt, with a sheet for each part of its purchase. */
export async function photograph(
  owner: Owner,
  sheets: Purchase[],
  fields: { wholesalerId?: string; note?: string },
  random: Random,
): Promise<Receipt> {
  const [photoUrl, ...pageUrls] = await Promise.all(
    sheets.map(async (sheet) => upload(owner, await drawReceipt(sheet, random))),
  );
  const receipt = { ...fields, id: randomUUID(), photoUrl, pageUrls, purchaseDate: sheets[0]!.date };
  return (await owner.api.post('/receipts', receipt)).data;
}

/** Applies to have a box of old receipts scanned. It arrives, and the operator scans the first of them. */
export async function mailIn(operator: Person, owner: Owner, box: Purchase[], random: Random): Promise<void> {
  const terms = { fromDate: box[0]!.date, estCount: box.length, returnOption: 'discard' };
  const batch = `/scan-requests/${(await owner.api.post('/scan-requests', terms)).data.id}`;
  await operator.api.patch(batch, { status: 'received', receivedCount: box.length });
  for (const purchase of box.slice(0, SCANNED_SO_FAR)) {
    const photoUrl = await upload(operator, await drawReceipt(purchase, random));
    await operator.api.post(`${batch}/receipts`, { id: randomUUID(), photoUrl });
  }
}

export async function enter(operator: Person, receipt: Receipt, { wholesaler, lines }: Purchase): Promise<void> {
  await operator.api.put(`/receipts/${receipt.id}/entry`, {
    wholesalerId: receipt.wholesalerId,
    purchaseDate: receipt.purchaseDate,
    taxType: wholesaler.details.defaultTaxType,
    supplyAmount: sum(lines.map((line) => line.amount)),
    lines: lines.map((line) => ({ ...line, unit: unitOf(line.itemName) })),
  });
}

/** Reads a shop's thread, and writes in it. */
export async function say({ url, token }: Person, { shopId }: Owner, body: string): Promise<void> {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  socket.emit(MESSAGE_READ, { shopId });
  const reply: Acknowledgement<object> = await socket
    .emitWithAck(MESSAGE_SEND, { id: randomUUID(), shopId, body })
    .finally(() => socket.close());
  if (!reply.ok) throw new Error(reply.error.message);
}
