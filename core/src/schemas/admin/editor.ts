import * as z from 'zod';
import { createTextSchema } from '../common';

const MAX_EMAIL_LENGTH = 160;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const editorEmailSchema = z
  .string('must be a string')
  .trim()
  .toLowerCase()
  .pipe(z.email('must be an email address').max(MAX_EMAIL_LENGTH));

export const editorIdentitySchema = z.object({
  email: editorEmailSchema,
  name: createTextSchema(80),
});
export type Editor = z.infer<typeof editorIdentitySchema>;

export const newPasswordSchema = z
  .string(`password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`)
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** Body of `POST /admin/auth/sign-in/email`. */
export const signInInputSchema = z.object({
  email: editorEmailSchema,
  password: z.string('must be a non-empty string').min(1),
});
export type SignInInput = z.infer<typeof signInInputSchema>;
