import * as z from 'zod/mini';

import { countCharacters } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const email = z.string().check(
  z.overwrite((text) => text.normalize('NFKC').trim().toLowerCase()),
  z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t('accounts.validation.email') }),
);

const password = z
  .string()
  .check(z.minLength(1, { error: () => i18n.t('accounts.validation.password') }));

const newPassword = z.string().check(
  z.refine((text) => countCharacters(text) >= MIN_PASSWORD_LENGTH, {
    error: () => i18n.t('accounts.validation.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
  }),
  z.refine((text) => countCharacters(text) <= MAX_PASSWORD_LENGTH, {
    error: () => i18n.t('accounts.validation.tooLong', { limit: MAX_PASSWORD_LENGTH }),
  }),
);

const code = z.string().check(
  z.overwrite((text) => text.normalize('NFKC').replace(/[\s,\-ー]/g, '')),
  z.regex(/^\d{6}$/, { error: () => i18n.t('accounts.validation.code') }),
);

export const signUpSchema = z.object({ email, password: newPassword });
export const credentialsSchema = z.object({ email, password });
export const emailSchema = z.object({ email });
export const codeSchema = z.object({ code });
export const passwordSchema = z.object({ password });
export const passwordResetSchema = z.object({ code, new_password: newPassword });
export const passwordChangeSchema = z.object({
  current_password: password,
  new_password: newPassword,
});
