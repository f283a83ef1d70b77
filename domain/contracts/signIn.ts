import { z } from 'zod';
import type { Contract } from './contract';

export const RESEND_INTERVAL_SECONDS = 30;
export const CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';

const compactTextSchema = z.string().overwrite(text => text.replace(/\s/g, '').toLowerCase());

export const emailSchema = compactTextSchema.max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE));
export const signInCodeSchema = compactTextSchema.regex(
  /^[0-9]{6}$/,
  'Enter the six digits from the email.',
);

export const sendCodeContract = {
  name: 'sendCode',
  request: z.object({ email: emailSchema }),
  response: z.object({}),
} satisfies Contract;

export const verifyCodeContract = {
  name: 'verifyCode',
  request: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: z.object({ customToken: z.string() }),
} satisfies Contract;
