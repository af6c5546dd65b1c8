import { parseJoinCode } from './joinCodes';

test.each([
  ['lower case', 'k7m4qx'],
  ['spaces', ' K7M 4QX '],
  ['a hyphen', 'k7m-4qx'],
  ['full-width characters', 'Ｋ７Ｍ４ＱＸ'],
  ['an invite link', 'chalkup://join/K7M4QX'],
  ['a whole invite', 'Join THE CUE SHARKS on Chalkup with the code K7M4QX. https://chalkup.test'],
])('reads the code from text with %s', (description, text) => {
  expect(parseJoinCode(text)).toBe('K7M4QX');
});
