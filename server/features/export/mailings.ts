import { seoulDate } from '@flower/domain/dates';
import {
  exportFileName,
  MAILINGS_A_DAY,
  type Mailing,
  type Mailings,
  type MailingStatus,
  type NewMailing,
} from '@flower/domain/exports';
import { Refusal } from '@flower/domain/problems';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { ownShopId } from '../../core/access';
import { SYSTEM, type Caller } from '../../core/actors';
import { change } from '../../core/change';
import { defineEvent } from '../../core/events';
import { XLSX_TYPE } from '../../core/http/files';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { workbookMailings as mailings } from '../../db/schema/mailings';
import { shops } from '../../db/schema/shops';
import { undeliveredWorkbookNotice, workbookLetter } from '../../templates/workbookLetter';
import { postNotice } from '../chat/messages';
import { defineLetter } from '../mail/letters';
import { checkWorkbookFits } from './size';
import { streamWorkbook } from './workbook';

const mailingChanged = defineEvent(['mail']);

const keySchema = z.object({ shopId: z.string(), id: z.string() });
type MailingKey = z.infer<typeof keySchema>;
const itself = ({ shopId, id }: MailingKey): SQL | undefined => and(eq(mailings.shopId, shopId), eq(mailings.id, id));

/** Only a bounce overrules an earlier outcome. False if nothing changed. */
function settle(services: Services, key: MailingKey, status: MailingStatus): Promise<boolean> {
  return change(services, SYSTEM, [key.shopId], async (tx) => {
    const isNews = status === 'bounced' ? ne(mailings.status, status) : eq(mailings.status, 'waiting');
    const [mailing] = await tx
      .update(mailings)
      .set({ status })
      .where(and(itself(key), isNews))
      .returning();
    if (!mailing) return false;
    if (status === 'bounced' || status === 'failed')
      await postNotice(tx, key.shopId, undeliveredWorkbookNotice(mailing));
    await tx.emit(mailingChanged);
    return true;
  });
}

export const sendWorkbooks = defineLetter({
  name: 'mail a workbook to the accountant',
  payload: keySchema,
  compose: async (services, key) => {
    const [row] = await services.db
      .select({ mailing: mailings, shop: shops })
      .from(mailings)
      .innerJoin(shops, eq(shops.id, mailings.shopId))
      .where(and(itself(key), eq(mailings.status, 'waiting')));
    if (!row) return undefined;
    const { from, to, recipient } = row.mailing;
    if (recipient !== row.shop.accountantEmail) return settle(services, key, 'withdrawn').then(() => undefined);
    const period = { from, to };
    const content = await buffer(streamWorkbook(services, { shopId: key.shopId, period, language: 'ko' }));
    const filename = exportFileName({ ...period, format: 'xlsx' }, 'ko');
    return {
      to: recipient,
      ...workbookLetter(row.shop, period),
      attachments: [{ filename, content, contentType: XLSX_TYPE }],
    };
  },
  record: async (services, key, { outcome, isLastTry }) => {
    if (outcome !== 'deferred') await settle(services, key, outcome === 'accepted' ? 'accepted' : 'bounced');
    else if (isLastTry) await settle(services, key, 'failed');
  },
  returned: (services, key) => settle(services, key, 'bounced'),
});

function latestMailings(db: Db, shopId: string): Promise<Mailing[]> {
  return db
    .select()
    .from(mailings)
    .where(eq(mailings.shopId, shopId))
    .orderBy(desc(mailings.createdAt))
    .limit(MAILINGS_A_DAY);
}

function leftToday(latest: Mailing[]): number {
  return MAILINGS_A_DAY - latest.filter(({ createdAt }) => seoulDate(createdAt) === seoulDate()).length;
}

export async function listMailings({ db, settings }: Services, shopId: string): Promise<Mailings> {
  const items = await latestMailings(db, shopId);
  return { items, leftToday: leftToday(items), canMail: Boolean(settings.SMTP_URL) };
}

/** The earlier mailing if this repeats one, or else whom it would go to. Throws if it may not go. */
async function admit(
  db: Db,
  { settings }: Services,
  shopId: string,
  { id, from, to }: NewMailing,
): Promise<{ repeat?: Mailing; recipient: string }> {
  const latest = await latestMailings(db, shopId);
  // Read after those, so that a twin which arrives in between is a repeat and not a rival.
  const [repeat] = await db.select().from(mailings).where(itself({ shopId, id }));
  if (repeat) return { repeat, recipient: repeat.recipient };
  if (!settings.SMTP_URL) throw new Refusal('mail_not_set_up');
  const [shop] = await db.select({ recipient: shops.accountantEmail }).from(shops).where(eq(shops.id, shopId));
  const { recipient } = found(shop);
  if (!recipient) throw new Refusal('no_accountant');
  const isSame = (other: Mailing): boolean => other.from === from && other.to === to && other.recipient === recipient;
  if (latest.some((other) => other.status === 'waiting' && isSame(other))) throw new Refusal('mailing_waiting');
  if (leftToday(latest) === 0) throw new Refusal('too_many_mailings', { params: { limit: MAILINGS_A_DAY } });
  return { recipient };
}

/** Counting the rows is long work outside the shop's lock, so the mailing is admitted before that, and again after. */
export async function mailWorkbook(services: Services, caller: Caller, asked: NewMailing): Promise<Mailing> {
  const shopId = ownShopId(caller);
  const { id, from, to } = asked;
  const early = await admit(services.db, services, shopId, asked);
  if (early.repeat) return early.repeat;
  await checkWorkbookFits(services, { shopId, period: { from, to } });
  return change(services, caller, [shopId], async (tx) => {
    const { repeat, recipient } = await admit(tx, services, shopId, asked);
    if (repeat) return repeat;
    const [mailing] = await tx.insert(mailings).values({ shopId, id, from, to, recipient }).returning();
    await enqueue(tx, sendWorkbooks, [{ shopId, id }]);
    await tx.emit(mailingChanged);
    return mailing!;
  });
}
