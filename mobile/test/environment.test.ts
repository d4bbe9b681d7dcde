import { v4 as createUuid } from 'uuid';

test('code that needs a global which Hermes lacks throws, as it does on a phone', () => {
  expect(() => createUuid()).toThrow(/crypto/);
  expect(() => new Intl.PluralRules('en')).toThrow(TypeError);
  expect(() => [2, 1].toSorted()).toThrow(TypeError);
});
