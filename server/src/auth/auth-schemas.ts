import { z } from 'zod';
import { emailSchema } from '../http/field-schemas.js';

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().transform((code) => code.normalize('NFKC').replace(/[\s\p{Dash}]/gu, '')),
});

export const signInResultSchema = z
  .object({ token: z.string(), isNew: z.boolean() })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.output<typeof signInResultSchema>;
