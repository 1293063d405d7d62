import { z } from 'zod';
import { ROLES, type Role } from './accounts';
import { idSchema, pageQuerySchema, shopPageQuerySchema, type ErrorBody } from './api';
import { photoUrlSchema } from './media';
import type { Language } from './problems';
import { aboutSchema } from './receiptMessages';
import { SHOP_STATUSES } from './shops';
import { freeText } from './text';

export const MAX_MESSAGE_LENGTH = 4000;

/** The `senderId` of a notice that the service posts by itself, on the care team's side. */
export const SERVICE_SENDER = 'service';

export const messageSchema = z.object({
  id: z.string(),
  shopId: z.string(),
  /** Rises with each message of a thread, in the order that they were stored. */
  seq: z.number(),
  senderId: z.string(),
  senderRole: z.enum(ROLES),
  body: z.string(),
  attachmentUrl: z.string().nullable(),
  /** The receipt that it is about, which may have been deleted since. */
  receiptId: z.string().nullable(),
  about: aboutSchema.nullable(),
  /** In the history: its receipt has been deleted, or joined to another. */
  isReceiptGone: z.literal(true).optional(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    /** Made by the sender, so that sending it again returns the same message. */
    id: idSchema,
    body: freeText(MAX_MESSAGE_LENGTH).default(''),
    attachmentUrl: photoUrlSchema.nullish(),
    shopId: idSchema.nullish(),
    receiptId: idSchema.nullish(),
  })
  .refine(({ body, attachmentUrl }) => body || attachmentUrl, { error: 'required', path: ['body'] });
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageQuerySchema = shopPageQuerySchema.extend({ receiptId: idSchema.optional() });
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const threadQuerySchema = pageQuerySchema.extend({
  /** Puts the threads with the most unread messages first, so that a day's notices bury no question. */
  unreadFirst: z.stringbool().optional(),
});
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const readMarkSchema = z.object({
  shopId: idSchema.nullish(),
  /** The `seq` of the last message that the reader saw. Left out, all are marked. */
  upTo: z.int().optional(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

/** What the server says when one side has read the other's messages. */
export interface ThreadRead {
  shopId: string;
  readerRole: Role;
  upTo: number;
  readAt: string;
}

export interface ThreadUnread {
  shopId: string;
  count: number;
}

export type Acknowledgement<Result> = ({ ok: true } & Result) | { ok: false; error: ErrorBody };

export const threadSchema = z.object({
  shopId: z.string(),
  shopName: z.string(),
  shopBizRegNo: z.string(),
  shopStatus: z.enum(SHOP_STATUSES),
  unreadCount: z.number(),
  lastMessage: messageSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const unreadSchema = z.object({ count: z.number() });

export function otherSide(role: Role): Role {
  return role === 'owner' ? 'operator' : 'owner';
}

/** What the service itself tells an owner. The server does not know her language, so it is written in both. */
export type Notice = Record<Language, string>;
