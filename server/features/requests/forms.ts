// What the forms of the wholesaler's page send.
import { approvalNoSchema } from '@flower/domain/approvalNo';
import { issuedAmountSchema } from '@flower/domain/invoices';
import { needsPayment, PAYMENTS } from '@flower/domain/invoiceWord';
import { Refusal } from '@flower/domain/problems';
import { optionalText } from '@flower/domain/text';
import { z } from 'zod';
import type { RowAnswer } from '../../ledger/invoices/answers';
import type { AskHead } from '../../ledger/invoices/asks';
import { MAX_NOTE, type TypedAnswer } from '../../templates/requestPage/row';

export const paymentFormSchema = z.object({ payment: z.enum(PAYMENTS).optional() });

export const rowFormSchema = paymentFormSchema.extend({
  /** Left out, she did as she was asked. */
  amount: z.string().max(40).optional(),
  issued: z.enum(['yes', 'no']).optional(),
  note: optionalText(MAX_NOTE),
});

/** What she was shown of her list, as a line for each invoice: its id, the net, the approval number, any other VAT. */
export const listedFormSchema = z.object({
  listed: z
    .string()
    .transform((text) =>
      text.split(';').map((line): unknown => {
        const [invoiceId, amount, approvalNo, vat] = line.split(' ');
        return { invoiceId, totalAmount: Number(amount), approvalNo, vatAmount: vat ? Number(vat) : undefined };
      }),
    )
    .pipe(
      z.array(
        z.object({
          invoiceId: z.string(),
          vatAmount: issuedAmountSchema.optional(),
          totalAmount: issuedAmountSchema,
          approvalNo: approvalNoSchema.default(null),
        }),
      ),
    ),
});

export function checkPayment(rows: AskHead[], payment: string | undefined): void {
  if (!payment && needsPayment(rows)) throw new Refusal('payment_required');
}

/** Undefined if her figure cannot be read. It is read as it stands: `58,` is not the market's 58,000 here. */
export function readRowAnswer({ amount, issued, note = null, payment }: TypedAnswer): RowAnswer | undefined {
  if (amount === undefined) return { isIssued: true, note, payment };
  const [, figure] = /^(-?\d+(?:,\d{3})*)원?$/.exec(amount.normalize('NFKC').replace(/\s/g, '')) ?? [];
  const { data } = issuedAmountSchema.safeParse(Number(figure?.replaceAll(',', '')));
  return data === undefined ? undefined : { amount: data || 0, isIssued: issued === 'yes', note };
}
