import type { InputProps } from '@/components/ui/input';

// These let the keyboard, password managers and code autofill recognize each field.

export const EMAIL_INPUT = {
  placeholder: 'you@example.com',
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<InputProps>;

export const CURRENT_PASSWORD_INPUT = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<InputProps>;

export const NEW_PASSWORD_INPUT = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Partial<InputProps>;

export const CODE_INPUT = {
  placeholder: '123456',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} satisfies Partial<InputProps>;

/** For a field whose return key moves to the next one, without closing the keyboard. */
export const NEXT_KEY = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<InputProps>;
