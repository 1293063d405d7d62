// Shops and an operator at work while something else goes on. Each repeats a call until it is answered, as the app
// does, and notes what was acknowledged, so that the audit can hold the server to it.
import { shiftMonth } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { addWholesaler, client, entryBody, fileForm, newPhoto, signIn, verifiedOwner } from './client';
import { somePdf } from './story';

const MONTHS = 300;
const WHOLESALERS = 10;
const GIVE_UP_MS = 180_000;
/** One call may have to sit out a whole fault, and filling a disk to the last byte is slow. */
const CALL_PATIENCE_MS = 15 * 60_000;
/** A dead server's claim on a message lapses after a minute, and retries back off. */
const MAIL_PATIENCE = { timeout: 240_000, interval: 500 };

async function allOf(caller, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.get(`${path}?limit=200${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Calls go to each of `urls` in turn. `setbacks` counts the failures seen, by error code or as `no answer`. */
export async function startTrade(urls, smtp, { shops = 3 } = {}) {
  const operator = await signIn(urls[0]);
  const wholesalers = await Promise.all(
    Array.from({ length: WHOLESALERS }, () => addWholesaler(operator, { isPartner: true })),
  );
  const owners = await Promise.all(Array.from({ length: shops }, () => verifiedOwner(operator)));
  const trade = { operator, owners, purchases: [], setbacks: {}, answers: 0, finish, carryOn };
  let turn = 0;
  let state = 'running';
  onTestFinished(() => void (state = 'abandoned'));

  /** `doneAlready` is a refusal that means an earlier, unanswered try went through. */
  async function insist({ token }, method, path, body?, doneAlready?) {
    for (
      let tries = 0, until = Date.now() + CALL_PATIENCE_MS;
      Date.now() < until && state !== 'abandoned';
      tries += 1
    ) {
      const reply = await client(urls[turn++ % urls.length], token)
        .send(method, path, body)
        .catch(() => undefined);
      if (reply && (reply.status < 300 || (tries > 0 && reply.status === doneAlready)))
        return (trade.answers++, reply.body);
      if (reply && reply.status !== 503)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      const setback = reply?.body.code ?? 'no answer';
      trade.setbacks[setback] = (trade.setbacks[setback] ?? 0) + 1;
      await pause(100);
    }
    throw new Error(`${method} ${path} never got through`);
  }

  /** From photo to e-mail, on an invoice of its own. */
  async function purchase(owner, number) {
    const [id, photo, amount] = [randomUUID(), await newPhoto(300, 400), 1000 + number];
    const [wholesalerId, yearMonth] = [
      wholesalers[Math.floor(number / MONTHS)].id,
      shiftMonth('2000-01', number % MONTHS),
    ];
    const purchaseDate = `${yearMonth}-15`;
    const { url: photoUrl } = await insist(owner, 'POST', '/media', fileForm(photo));
    await insist(owner, 'POST', '/receipts', { id, photoUrl, purchaseDate });
    await insist(operator, 'PUT', `/receipts/${id}/entry`, entryBody({ wholesalerId, purchaseDate, amount }));
    const { items } = await insist(operator, 'POST', '/invoices', { yearMonth, wholesalerId, shopId: owner.shop.id });
    const invoiceId = items[0].id;
    await insist(operator, 'POST', `/invoices/${invoiceId}/issue`, undefined, 409);
    const pdf = number % 4 === 3 ? undefined : somePdf();
    if (pdf) await insist(operator, 'POST', `/invoices/${invoiceId}/pdf`, fileForm(pdf, 'invoice.pdf'));
    await insist(operator, 'POST', `/invoices/${invoiceId}/email`);
    trade.purchases.push({ owner, id, photo, amount, invoiceId, pdf });
  }

  const working = Promise.all(
    owners.map(async (owner) => {
      for (let number = 0; state === 'running' && number < MONTHS * WHOLESALERS; number += 1)
        await purchase(owner, number);
    }),
  );
  working.catch(() => {});

  /** Resolves once that many more calls have succeeded, or once `condition` holds. */
  async function carryOn(condition) {
    const target = trade.answers + condition;
    const holds = typeof condition === 'function' ? condition : () => trade.answers >= target;
    await Promise.race([working, expect.poll(holds, { timeout: GIVE_UP_MS, interval: 5 }).toBeTruthy()]);
  }

  async function audit(owner) {
    const purchases = trade.purchases.filter((made) => made.owner === owner);
    const emailed = async () =>
      (await allOf(owner, '/invoices')).map(({ id, status, totalAmount }) => [id, status, totalAmount]).sort();
    await expect
      .poll(emailed, MAIL_PATIENCE)
      .toEqual(purchases.map(({ invoiceId, amount }) => [invoiceId, 'emailed', amount]).sort());
    expect((await allOf(owner, '/receipts')).map(({ id }) => id).sort()).toEqual(purchases.map(({ id }) => id).sort());
    const mail = smtp.to(owner.email);
    for (const { id, photo, amount, invoiceId, pdf } of purchases) {
      const receipt = await owner.get(`/receipts/${id}`);
      expect(receipt).toMatchObject({ status: 'invoiced', invoiceId, totalAmount: amount, lines: [{ amount }] });
      expect((await owner.get(receipt.photoUrl)).equals(photo)).toBe(true);
      await owner.get(`${receipt.photoUrl}?size=thumb`);
      if (pdf) expect(mail.some(({ attachments }) => pdf.equals(Buffer.from(attachments[0].content)))).toBe(true);
    }
    expect(new Set(mail.map(({ messageId }) => messageId)).size).toBe(purchases.length);
    return mail.length - purchases.length;
  }

  /** Ends the work and checks that nothing is lost or doubled, but for `repeatedMails`, which share a Message-ID. */
  async function finish() {
    state = 'finishing';
    await working;
    expect(trade.purchases.length).toBeGreaterThan(0);
    const repeatedMails = (await Promise.all(owners.map(audit))).reduce((sum, count) => sum + count);
    return { purchases: trade.purchases.length, setbacks: trade.setbacks, repeatedMails };
  }

  return trade;
}
