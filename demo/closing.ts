import { shiftMonth, thisMonth } from '@flower/domain/dates';
import type { Invoice } from '@flower/domain/invoices';
import type { InvoiceRequest } from '@flower/domain/requests';
import axios from 'axios';
import type { Owner, Person } from './people';

/** Invoices those of one shop's months that are before last month. The latest one's forms are yet to be collected. */
export async function closeOldMonths({ api }: Person, owner: Owner, months: string[]): Promise<void> {
  const latest = shiftMonth(thisMonth(), -2);
  for (const yearMonth of new Set(months.filter((month) => month <= latest))) {
    for (const { id, status } of (await api.post<{ items: Invoice[] }>('/invoices', { yearMonth })).data.items) {
      if (status === 'requested') {
        await api.post(`/invoices/${id}/issue`, {});
        await api.post(`/invoices/${id}/email`, {});
      } else if (yearMonth < latest) await owner.api.post(`/invoices/${id}/receive`, {});
    }
  }
}

/**
 * Asks every partner for last month. One is done with, one has answered and waits for the desk, and the rest are
 * silent. Gives the path of a silent one's page.
 */
export async function halfCloseLastMonth({ api }: Person): Promise<string> {
  const scope = { yearMonth: shiftMonth(thisMonth(), -1) };
  await api.post('/invoices', scope);
  const { items } = (await api.post<{ items: InvoiceRequest[] }>('/invoice-requests', scope)).data;
  const [silent, closed, answered] = items.sort((a, b) => b.invoiceIds.length - a.invoiceIds.length);
  const answer = ({ url }: InvoiceRequest): Promise<unknown> =>
    axios.post(`${url}/issued`, new URLSearchParams({ payment: 'paid' }), { proxy: false });
  await answer(closed!);
  await api.post('/invoices/issue-confirmed', scope);
  await answer(answered!);
  return new URL(silent!.url).pathname;
}
