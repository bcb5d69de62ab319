import { normalizeCode } from '../../src/utils/codes';

test.each([
  ['lower case, spaces and a hyphen', ' abcd-2345 ', 'ABCD2345'],
  ['an en dash and a zero-width space', 'ABCD–\u200B2345', 'ABCD2345'],
  ['full-width characters', 'ＡＢＣＤ２３４５', 'ABCD2345'],
  ['a partial code', 'ab c', 'ABC'],
  ['a ninth character', 'ABCD23456', 'ABCD2345'],
  [
    'a whole message',
    'They sent this: your Trialside code is K7RM-4XQ9.',
    'K7RM4XQ9',
  ],
  ['no code characters', '— !', ''],
])('normalizes %s', (description, text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});
