import { expect, test } from 'vitest';
import { shortenFirstName } from './personNames.ts';

test.each([
  ['Ana Ruiz', 'Ana Ruiz'],
  ['Łucja de la Fuente', 'Ł. de la Fuente'],
  ['Featherstonehaugh', 'Featherstonehaugh'],
])('%s in 10 characters is %s', (name, expectedName) => {
  expect(shortenFirstName(name, 10)).toBe(expectedName);
});
