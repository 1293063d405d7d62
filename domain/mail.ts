import { z } from 'zod';

/**
 * `pending` waits for its first or next attempt; `sent` was accepted by a mail server; `bounced` was turned down, at
 * once or later; `failed` ran out of attempts; `cancelled` was overtaken by a revision.
 */
export const DELIVERY_STATES = ['pending', 'sent', 'bounced', 'failed', 'cancelled'] as const;
export type DeliveryState = (typeof DELIVERY_STATES)[number];

/** `deferred` is a temporary failure, `refused` a bounce at once, and `returned` one that came back as a message. */
export const ATTEMPT_OUTCOMES = ['accepted', 'deferred', 'refused', 'returned'] as const;
export type AttemptOutcome = (typeof ATTEMPT_OUTCOMES)[number];

export const deliverySchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  revision: z.number(),
  state: z.enum(DELIVERY_STATES),
  /** The shop's invoice e-mail as of the latest attempt. */
  recipient: z.string(),
  requestedAt: z.string(),
  /** Null unless the delivery is pending. */
  nextAttemptAt: z.string().nullable(),
  /** Oldest first. `detail` is the mail server's own reply. */
  attempts: z.array(
    z.object({ at: z.string(), outcome: z.enum(ATTEMPT_OUTCOMES), recipient: z.string(), detail: z.string() }),
  ),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const emailRequestSchema = z.object({
  /** Sends again what was already sent, and tries a waiting delivery now. */
  resend: z.boolean().default(false),
});

/**
 * `quota` is a sending limit and `refused` any other refusal of our account. `no_folder` and `unreadable` (some messages
 * cannot be fetched) are the bounce mailbox's.
 */
export const MAIL_CAUSES = ['unreachable', 'tls', 'sign_in', 'quota', 'refused', 'no_folder', 'unreadable'] as const;
export type MailCause = (typeof MAIL_CAUSES)[number];

const mailFaultSchema = z.object({
  cause: z.enum(MAIL_CAUSES),
  /** The mail server's own words, without e-mail addresses. */
  detail: z.string(),
  since: z.string(),
});
export type MailFault = z.infer<typeof mailFaultSchema>;

export const mailStatusSchema = z.object({
  /** Letters of every kind that have yet to go, apart from the held ones. */
  waiting: z.number(),
  /** Letters that were waiting in a restored backup. They go only when an operator releases them. */
  held: z.number(),
  sending: z.object({
    state: z.enum(['off', 'working', 'paused']),
    fault: mailFaultSchema.nullable(),
    retryAt: z.string().nullable(),
  }),
  bounceReader: z.object({
    state: z.enum(['off', 'starting', 'working', 'failing']),
    fault: mailFaultSchema.nullable(),
    /** When the mailbox was last read to its end. */
    readAt: z.string().nullable(),
  }),
});
export type MailStatus = z.infer<typeof mailStatusSchema>;
