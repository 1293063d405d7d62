// Work that is half done when a server stops, which the next release must take up.
import { expect } from 'vitest';
import { callServer } from '../../storage/channel';
import { photoKeys } from '../../core/photos';
import { readSettings } from '../../settings';
import { entryBody, newPhoto, PASSWORD, uploadedReceipt } from '../support/client';
import { issuedInvoice } from '../support/mail';

/** Leaves a waiting e-mail, a file to remove, a row that a partner was given, a duplicate and half a split. */
export async function leaveUnfinished(operator, smtp, DATA_DIR) {
  const waiting = await issuedInvoice({ operator, smtp });
  const { owner } = waiting;
  const { wholesalerId } = await waiting.read();
  const entry = (amount, purchaseDate) => entryBody({ wholesalerId, amount, purchaseDate });
  smtp.refuse(waiting.address, '451 4.3.0 Try later');
  await operator.post(`${waiting.path}/email`);
  await expect.poll(waiting.outcomes).toContain('deferred');

  await waiting.buy(60_000, { purchaseDate: '2025-06-10' });
  const [handedOut] = await waiting.create({ yearMonth: '2025-06' });
  await operator.patch(`/wholesalers/${wholesalerId}`, { representative: '홍길동' });
  await operator.get(
    (await operator.get(`/invoices/hometax?yearMonth=2025-06&wholesalerId=${wholesalerId}`)).files[0].url,
  );

  const photo = await newPhoto();
  const copyOfPhoto = async () =>
    uploadedReceipt(owner, { photoUrl: await owner.upload(photo), purchaseDate: '2025-07-01' });
  const [original, copy] = [await copyOfPhoto(), await copyOfPhoto()];
  await operator.put(`/receipts/${original.id}/entry`, entry(20_000, '2025-07-01'));
  await operator.post(`/receipts/${copy.id}/reject`, { rejectReason: '이미 등록된 영수증', duplicate: true });
  const { rest } = await operator.post(
    `/receipts/${(await uploadedReceipt(owner)).id}/split`,
    entry(30_000, '2025-07-02'),
  );

  await callServer(readSettings({ DATA_DIR }), { hold: 'fileRemoval' });
  const deleted = await uploadedReceipt(owner);
  await owner.delete(`/receipts/${deleted.id}`);
  return {
    credentials: { email: owner.email, password: PASSWORD },
    waitingInvoiceId: waiting.id,
    handedOutInvoiceId: handedOut.id,
    originalId: original.id,
    copyId: copy.id,
    restId: rest.id,
    discardedKey: photoKeys(deleted.photoUrl).photo,
  };
}
