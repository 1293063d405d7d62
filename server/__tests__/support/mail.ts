import { afterAll, expect } from 'vitest';
import { tradingPair } from './invoices';
import { useServer } from './server';
import { startSmtp } from './smtp';

/** `useServer` with an SMTP listener of its own as `smtp`. */
export function useMailServer(env = async () => ({})) {
  const server = useServer(async () => {
    server.smtp = await startSmtp();
    return { SMTP_URL: server.smtp.url, MAIL_FROM: '꽃장부 <care@flowers.example>', ...(await env()) };
  });
  afterAll(() => server.smtp?.close());
  return server;
}

/** A new shop's issued invoice, with shorthands for e-mailing it and seeing what came of that. */
export async function issuedInvoice({ operator, smtp }, { amounts = [50_000], ...parties } = {}) {
  const pair = await tradingPair(operator, parties);
  const { id } = await pair.invoice(...amounts);
  const path = `/invoices/${id}`;
  await operator.post(`${path}/issue`);
  const deliveries = async () => (await operator.get(`${path}/deliveries`)).items;
  const settled = () => expect.poll(async () => (await deliveries())[0].state).not.toBe('pending');
  return {
    ...pair,
    id,
    path,
    address: pair.owner.email,
    deliveries,
    settled,
    read: () => operator.get(path),
    outcomes: async () => (await deliveries())[0].attempts.map(({ outcome }) => outcome),
    notices: async () => (await pair.owner.get('/messages')).items.filter(({ body }) => body.includes('반송')),
    /** Resolves, once the delivery has an end, to the last message that the shop has received. */
    async email(body?) {
      await operator.post(`${path}/email`, body);
      await settled();
      return smtp.to(pair.owner.email).at(-1);
    },
  };
}
