import { z } from 'zod';
import { shopSchema } from './shops';
import { emailSchema } from './text';

export const ROLES = ['owner', 'operator'] as const;
export type Role = (typeof ROLES)[number];

const typedPasswordSchema = z.string('required').normalize('NFC').max(200, 'too_long');
const passwordSchema = typedPasswordSchema.min(1, 'required');
export const newPasswordSchema = typedPasswordSchema.min(8, 'short_password');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type Credentials = z.infer<typeof signUpSchema>;

/** `agreed` records her agreement to the present terms and privacy policy. Without it, the app asks her later. */
export const ownerSignUpSchema = signUpSchema.extend({ agreed: z.literal(true, 'agreement_required').optional() });
export type OwnerSignUp = z.infer<typeof ownerSignUpSchema>;

/** `code` comes from the one-time link that the first start prints. */
export const firstOperatorSchema = signUpSchema.extend({ code: z.string().max(100) });

export const signedInSchema = z.object({ token: z.string(), role: z.enum(ROLES) });
export type SignedIn = z.infer<typeof signedInSchema>;

const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  role: z.enum(ROLES),
  email: z.string(),
  createdAt: z.string(),
});

export const meSchema = z.object({
  user: userSchema,
  shop: shopSchema.nullable(),
  agreement: z.object({ version: z.string(), agreedAt: z.string() }).nullable(),
  /** An owner has yet to agree to the present version. Nothing is withheld from her meanwhile. */
  needsAgreement: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = signUpSchema.extend({
  code: z
    .string('required')
    .normalize('NFKC')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), 'wrong_reset_code'),
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const operatorSchema = z.object({
  id: z.string(),
  email: z.string(),
  disabled: z.boolean(),
  createdAt: z.string(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorPatchSchema = operatorSchema.pick({ disabled: true });
