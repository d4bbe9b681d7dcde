import { z } from 'zod';
import { userSchema } from '../users/user.ts';
import { defineEndpoint } from './endpoint.ts';

export const CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter a valid email address.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;
const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

export const authApi = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code. The response is the same for known and unknown addresses.',
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresInSeconds: z.number() }),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token, creating the account on first use.',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: "Revoke the request's token and close its sockets.",
  }),
};
