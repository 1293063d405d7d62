import { ownerSignUpSchema, signUpSchema } from '@flower/domain/accounts';
import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { shopInputSchema, type Shop } from '@flower/domain/shops';
import { z } from 'zod';

/** `certPhotoUrl` is a file on the device until it is uploaded. */
export const shopFormSchema = shopInputSchema.extend({ certPhotoUrl: z.string().min(1, 'certificate_required') });
export type TypedShop = z.input<typeof shopFormSchema>;

export const signUpFormSchema = shopFormSchema.extend({
  ...signUpSchema.shape,
  agreed: z.boolean().pipe(ownerSignUpSchema.shape.agreed.unwrap()),
});
/** For an account that exists already. */
export const resumedSignUpSchema = signUpFormSchema.extend({ email: z.string(), password: z.string() });
export type SignUpValues = z.output<typeof signUpFormSchema>;

export function typedShop(shop?: Shop): TypedShop {
  return {
    name: shop?.name ?? '',
    representative: shop?.representative ?? '',
    bizRegNo: formatBizRegNo(shop?.bizRegNo ?? ''),
    invoiceEmail: shop?.invoiceEmail ?? '',
    accountantEmail: shop?.accountantEmail ?? '',
    certPhotoUrl: shop?.certPhotoUrl ?? '',
    address: shop?.address ?? '',
    businessType: shop?.businessType ?? '',
    businessItem: shop?.businessItem ?? '',
  };
}
