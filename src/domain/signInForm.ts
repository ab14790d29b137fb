import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

const emailInput = z.string().trim().pipe(z.email('invalidEmail'));

export const SIGN_IN_FORM_SCHEMAS = {
  signIn: z.object({ email: emailInput, password: z.string().min(1, 'required') }),
  register: z.object({
    email: emailInput,
    password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
  }),
  resetPassword: z.object({ email: emailInput, password: z.string() }),
};

export type SignInMode = keyof typeof SIGN_IN_FORM_SCHEMAS;
