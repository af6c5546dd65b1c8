import { formatOrdinal } from './text';

test('ordinals have English suffixes, including the teens', () => {
  const ordinals = [1, 2, 3, 4, 11, 12, 13, 21, 102, 111].map(formatOrdinal);

  expect(ordinals.join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th');
});
