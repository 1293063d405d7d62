import type { SignedIn } from '@flower/domain/accounts';
import { monthOf, seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import type { Invoice } from '@flower/domain/invoices';
import { sum } from '@flower/domain/money';
import type { Shop } from '@flower/domain/shops';
import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { drawCertificate, drawReceipt } from './drawing';
import { marketTrips, purchaseAt, shopDetails, WHOLESALERS, type Purchase, type Wholesaler } from './market';
import { seededRandom } from './random';

export const DEMO_OPERATOR = 'operator@example.com';
export const DEMO_OWNER = 'owner@example.com';

const random = seededRandom(20_270_106);

async function signedIn(baseURL: string, path: string, email: string, password: string): Promise<AxiosInstance> {
  const { data } = await axios.post<SignedIn>(path, { email, password }, { baseURL, proxy: false });
  return axios.create({ baseURL, proxy: false, headers: { authorization: `Bearer ${data.token}` } });
}

async function upload(user: AxiosInstance, photo: Buffer): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([photo]), 'photo.jpg');
  return (await user.post('/media', form)).data.url;
}

/** Invoices every month before last month, which is left for the desk to close. */
async function closeMonths(operator: AxiosInstance, owner: AxiosInstance, purchases: Purchase[]): Promise<void> {
  const latest = shiftMonth(thisMonth(), -2);
  for (const yearMonth of new Set(purchases.map(({ date }) => monthOf(date)).filter((month) => month <= latest))) {
    for (const { id, status } of (await operator.post<{ items: Invoice[] }>('/invoices', { yearMonth })).data.items) {
      if (status === 'requested') {
        await operator.post(`/invoices/${id}/issue`, {});
        await operator.post(`/invoices/${id}/email`, {});
      } else if (yearMonth < latest) await owner.post(`/invoices/${id}/receive`, {});
    }
  }
}

/** Fills an empty server through its API, as the people in it would have. */
export async function seedDemo(url: string, password: string, days: number): Promise<void> {
  const operator = await signedIn(url, '/auth/login', DEMO_OPERATOR, password);
  const wholesalerIds = new Map<Wholesaler, string>();
  for (const wholesaler of WHOLESALERS)
    wholesalerIds.set(wholesaler, (await operator.post('/wholesalers', wholesaler.details)).data.id);

  const signUp = async (name: string, serial: number, email: string): Promise<[AxiosInstance, Shop]> => {
    const user = await signedIn(url, '/auth/signup', email, password);
    const details = shopDetails(name, serial, email);
    const certPhotoUrl = await upload(user, await drawCertificate(details, random));
    return [user, (await user.post('/shops', { ...details, certPhotoUrl })).data];
  };
  const [owner, shop] = await signUp('새벽꽃집', 0, DEMO_OWNER);
  await operator.post(`/shops/${shop.id}/review`, { status: 'verified' });
  await signUp('들꽃화원', 1, 'applicant@example.com');

  const photograph = async (purchase: Purchase): Promise<string> => {
    const id = randomUUID();
    const photoUrl = await upload(owner, await drawReceipt(purchase, random));
    await owner.post('/receipts', {
      id,
      photoUrl,
      purchaseDate: purchase.date,
      wholesalerId: wholesalerIds.get(purchase.wholesaler),
    });
    return id;
  };
  const register = async (purchase: Purchase): Promise<void> => {
    const { wholesaler, date, lines } = purchase;
    await operator.put(`/receipts/${await photograph(purchase)}/entry`, {
      wholesalerId: wholesalerIds.get(wholesaler),
      purchaseDate: date,
      taxType: wholesaler.details.defaultTaxType,
      supplyAmount: sum(lines.map((line) => line.amount)),
      lines,
    });
  };

  const purchases = marketTrips(shiftDate(seoulDate(), -1), days, random);
  for (let start = 0; start < purchases.length; start += 4)
    await Promise.all(purchases.slice(start, start + 4).map(register));
  await closeMonths(operator, owner, purchases);
  // This morning's receipts wait in the operators' queue.
  for (const wholesaler of WHOLESALERS) await photograph(purchaseAt(wholesaler, seoulDate(), random));
}
