import { t } from '@liftbar/i18n';
import { z } from 'zod';
import { digitsSchema, emailSchema, idSchema, instantSchema } from './fields';

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInRequestSchema = codeRequestSchema.extend({
  code: digitsSchema(6, t('invalid.signInCode')),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;
