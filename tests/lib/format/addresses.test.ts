import { formatMultilineAddress } from '@/lib/format/addresses';

it('starts a line at the name of the building', () => {
  expect(formatMultilineAddress('東京都中央区八重洲3-3-2 メゾン八重洲 101')).toBe(
    '東京都中央区八重洲3-3-2\nメゾン八重洲 101',
  );
});

it.each(['東京都 中央区 八重洲3-3-2', '3-3-2 Yaesu, Chuo City'])(
  'keeps %s on one line',
  (address) => {
    expect(formatMultilineAddress(address)).toBe(address);
  },
);
