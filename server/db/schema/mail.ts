import { ATTEMPT_OUTCOMES, DELIVERY_STATES, type MailFault } from '@flower/domain/mail';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { invoices } from './invoices';
import { shops } from './shops';

/** One request to e-mail one revision of an invoice. Its id is part of the Message-ID, which a bounce quotes. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of the requests. */
    position: integer().notNull().generatedByDefaultAsIdentity(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    /** A deleted account takes its deliveries with it, sent or not. */
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    recipient: text().notNull(),
    state: text({ enum: DELIVERY_STATES }).notNull().default('pending'),
    requestedAt: instant().notNull().default(NOW),
    /** Set for a resend: the PDF that was attached when it was asked for, or empty for the generated one. */
    resentFile: text(),
    /** The accountant's copy, if there is one. */
    copyRecipient: text(),
    copyState: text({ enum: DELIVERY_STATES }),
  },
  (table) => [
    index('deliveries_invoice').on(table.invoiceId, table.position),
    index('deliveries_shop').on(table.shopId),
    uniqueIndex('deliveries_one_pending')
      .on(table.invoiceId, table.revision)
      .where(sql`${table.state} = 'pending'`),
  ],
);

export const deliveryAttempts = pgTable(
  'delivery_attempts',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    deliveryId: uuid()
      .notNull()
      .references(() => deliveries.id, { onDelete: 'cascade' }),
    outcome: text({ enum: ATTEMPT_OUTCOMES }).notNull(),
    recipient: text().notNull(),
    detail: text().notNull(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('delivery_attempts_delivery').on(table.deliveryId)],
);

/** How far the bounce mailbox has been read. The mailbox itself is never changed, so people can share it. */
export const mailboxCursors = pgTable('mailbox_cursors', {
  /** The account and the mailbox's UIDVALIDITY. */
  mailbox: text().primaryKey(),
  lastUid: bigint({ mode: 'number' }).notNull(),
  /** Earlier messages that could not be fetched. */
  skippedUids: jsonb().$type<number[]>().notNull().default([]),
});

/** One row, once there is anything to say: how the mail server and the bounce mailbox are doing. */
export const mailState = pgTable('mail_state', {
  only: boolean().primaryKey().default(true),
  sendingFault: jsonb().$type<MailFault>(),
  failures: integer().notNull().default(0),
  /** No server sends before this. */
  retryAt: instant(),
  /** The latest place given out under the rate limit. */
  nextSendAt: instant(),
  mailboxFault: jsonb().$type<MailFault>(),
  mailboxReadAt: instant(),
});

/** Recent letters whose bounces matter, with the task that sent each. */
export const letterTraces = pgTable(
  'letter_traces',
  {
    /** What stands before the @ in our Message-ID. */
    id: text().primaryKey(),
    /** The id in the mail server's acceptance. */
    serverId: text(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('letter_traces_server_id').on(table.serverId), index('letter_traces_at').on(table.at)],
);
