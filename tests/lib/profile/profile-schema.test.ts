import { profileSchema, requiresNewIdentityCheck } from '@/lib/profile/profile-schema';
import { buildWorker } from '@/tests/support/users';

const PROFILE = {
  full_name: '山田 花子',
  kana_name: 'ヤマダ ハナコ',
  birth_date: '1990-04-01',
  phone: '09012345678',
};

function isAccepted(overrides: object) {
  return profileSchema.safeParse({ ...PROFILE, ...overrides }).success;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['kana_name', 'やまだ はなこ'],
  ['kana_name', 'ﾔﾏﾀﾞ ﾊﾅｺ'],
  ['kana_name', 'ヤマダ　ハナコ'],
  ['kana_name', 'グエン・ヴァン・アン'],
  ['full_name', '𠮷'.repeat(100)],
  ['phone', '090-1234-5678'],
  ['phone', '０９０ー１２３４ー５６７８'],
  ['phone', '+81 90 1234 5678'],
  ['phone', '060-1234-5678'],
  ['phone', '03-1234-5678'],
])('accepts %s=%s', (field, text) => {
  expect(isAccepted({ [field]: text })).toBe(true);
});

it.each([
  ['kana_name', '山田'],
  ['kana_name', 'Yamada'],
  ['full_name', '　'],
  ['birth_date', ''],
  ['phone', '+84 91 234 5678'],
  ['phone', '090-1234-567'],
])('refuses %s=%s', (field, text) => {
  expect(isAccepted({ [field]: text })).toBe(false);
});

it.each([
  ['2009-03-01', '2027-02-28T23:59+09:00', false],
  ['2009-03-01', '2027-03-01T00:00+09:00', true],
  ['2008-02-29', '2026-02-28T12:00+09:00', false],
  ['2008-02-29', '2026-03-01T12:00+09:00', true],
])('with birth_date=%s at %s, age 18 is %s', (birthDate, now, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));

  expect(isAccepted({ birth_date: birthDate })).toBe(expected);
});

it.each([
  ['approved', { full_name: '佐藤 花子' }, true],
  ['pending', { birth_date: '1990-04-02' }, true],
  ['approved', { full_name: '山田　花子' }, false],
  ['rejected', { full_name: '佐藤 花子' }, false],
] as const)('with identity_status=%s and %j, a new ID check is %s', (status, change, expected) => {
  const me = buildWorker({ identity_status: status });

  expect(requiresNewIdentityCheck(me, { ...PROFILE, ...change })).toBe(expected);
});
