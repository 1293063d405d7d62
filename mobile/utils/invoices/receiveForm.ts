import { earlierAmounts } from '@flower/domain/invoiceRules';
import { receivingSchema, type Invoice, type Receiving } from '@flower/domain/invoices';
import { readAmount } from '@flower/domain/typed';
import { z } from 'zod';

const typedSchema = receivingSchema
  .pick({ issuedAmount: true, issuedUnder: true, medium: true })
  .extend({ isOther: z.boolean(), otherAmount: z.string() });
export type TypedReceiving = z.input<typeof typedSchema>;

/** What Hometax's list, the wholesaler or an operator says was issued, where that is not the total. */
export function reportedAmount({ askState, word }: Invoice): number | undefined {
  return askState === 'differing' && word?.by !== 'owner' ? word?.amount : undefined;
}

/** Insists on an answer only where the invoice leaves a doubt. */
export function receiveFormSchema(invoice: Invoice): z.ZodType<Receiving, TypedReceiving> {
  return typedSchema
    .refine(({ isOther, otherAmount }) => !isOther || !!readAmount(otherAmount), {
      path: ['otherAmount'],
      error: 'bad_amount',
    })
    .refine(({ isOther, issuedAmount }) => isOther || issuedAmount !== undefined || !earlierAmounts(invoice).length, {
      path: ['issuedAmount'],
      error: 'required',
    })
    .refine(({ issuedUnder }) => !invoice.renumbered || !!issuedUnder, { path: ['issuedUnder'], error: 'required' })
    .transform(({ isOther, otherAmount, ...chosen }) =>
      isOther ? { ...chosen, issuedAmount: readAmount(otherAmount) } : chosen,
    );
}
