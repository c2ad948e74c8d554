import { isJapaneseText, splitIntoPhrases } from '@/lib/i18n/phrases';

it('starts a new sentence after a full stop', () => {
  expect(splitIntoPhrases('面接なし。応募できます。')).toEqual([
    ['面接なし。'],
    ['応募できます。'],
  ]);
});

it.each([
  ['a particle', ['報告が', '承認されました']],
  ['a middle dot', ['エントランス・', '駐輪場']],
  ['a space', ['メゾン恵比寿 ', '共用廊下']],
  ['a comma', ['確認して、', 'やり直す']],
  ['the word before a polite prefix', ['しばらく', 'お待ちください']],
])('ends a phrase after %s', (_name, phrases) => {
  expect(splitIntoPhrases(phrases.join(''))).toEqual([phrases]);
});

it.each(['読み込めませんでした', 'お問い合わせ', '¥1,200'])('keeps %s in one phrase', (text) => {
  expect(splitIntoPhrases(text)).toEqual([[text]]);
});

it.each([
  ['共用廊下のLED交換', true],
  ['“共用廊下の清掃” was approved.', false],
  ['¥500', false],
])('classifies %s as Japanese: %s', (text, expected) => {
  expect(isJapaneseText(text)).toBe(expected);
});
