import * as z from 'zod/mini';

import type { Me, ProfileRequest } from '@/lib/api/generated';
import { getServerNow } from '@/lib/api/server-clock';
import { toJapanDate } from '@/lib/format/dates';
import { countCharacters } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';

const MIN_WORKER_AGE = 18;
const MAX_NAME_LENGTH = 100;
// The forms that server/tsuide/users/profile.py accepts. The server does the normalizing.
const KANA_NAME_PATTERN = /^[ぁ-ゖァ-ヺ][ぁ-ゖァ-ヺー・=\s]*$/;
const PHONE_SEPARATOR_PATTERN = /[\s().\-‐-―−ー]/g;
const PHONE_NUMBER_PATTERN = /^(0|\+810?)([5-9]0\d{8}|(?![5-9]0)[1-9]\d{8})$/;

function isKanaName(text: string): boolean {
  return KANA_NAME_PATTERN.test(text.normalize('NFKC'));
}

function isJapanesePhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text.normalize('NFKC').replace(PHONE_SEPARATOR_PATTERN, ''));
}

/** Compares dates as text, so a 29 February birthday counts from 1 March in a common year. */
function isOfWorkingAge(birthDate: string): boolean {
  const qualifyingBirthday = `${Number(birthDate.slice(0, 4)) + MIN_WORKER_AGE}${birthDate.slice(4)}`;
  return qualifyingBirthday <= toJapanDate(getServerNow());
}

const name = z.string().check(
  z.trim(),
  z.refine((text) => countCharacters(text) <= MAX_NAME_LENGTH, {
    error: () => i18n.t('accounts.validation.tooLong', { limit: MAX_NAME_LENGTH }),
  }),
);

export const profileSchema = z.object({
  full_name: name.check(z.minLength(1, { error: () => i18n.t('accounts.validation.fullName') })),
  kana_name: name.check(
    z.refine(isKanaName, { error: () => i18n.t('accounts.validation.kanaName') }),
  ),
  birth_date: z.string().check(
    z.minLength(1, { error: () => i18n.t('accounts.validation.birthDate') }),
    z.refine(isOfWorkingAge, {
      error: () => i18n.t('accounts.validation.age', { age: MIN_WORKER_AGE }),
    }),
  ),
  phone: z
    .string()
    .check(z.refine(isJapanesePhoneNumber, { error: () => i18n.t('accounts.validation.phone') })),
});

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

export function hasCurrentIdentityCheck(me: Me): boolean {
  return me.identity_status === 'pending' || me.identity_status === 'approved';
}

/** Returns whether saving `profile` would void the worker's pending or approved ID check. */
export function requiresNewIdentityCheck(me: Me, profile: ProfileRequest): boolean {
  if (!hasCurrentIdentityCheck(me)) return false;
  return (
    removeSpaces(profile.full_name) !== removeSpaces(me.full_name ?? '') ||
    profile.birth_date !== me.birth_date
  );
}
