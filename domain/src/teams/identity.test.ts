import { expect, test } from 'vitest';
import { getInitials, splitNameSuffix } from './identity.ts';

test.each([
  ['Club Atlético de los Pinos', 'AP'],
  ['FC Águilas', 'ÁG'],
  ["St Brendan's", 'SB'],
  ['FC', 'FC'],
  ['🔥🔥🔥', '🔥🔥'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Riverside Rovers U17', 'Riverside Rovers', 'U17'],
  ['TSC Gievenbeck IV', 'TSC Gievenbeck', 'IV'],
  ['Harbour FC', 'Harbour FC', null],
])('splits the suffix of %s', (name, baseName, suffix) => {
  expect(splitNameSuffix(name)).toEqual({ baseName, suffix });
});
