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
