import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAmountSchema, formatDecimalAmount, formatMoney, splitAmount } from './amounts.ts';
import { currencySchema } from './currencies.ts';

const amounts = fc.integer({ min: 1, max: 999_999_999 });

test.each([
  ['12,50', 'EUR', 1250],
  [' 12.5 ', 'EUR', 1250],
  ['12', 'EUR', 1200],
  [',5', 'EUR', 50],
  ['0.29', 'USD', 29],
  ['1,200.50', 'USD', 120050],
  ['1.200,50', 'EUR', 120050],
  ['1 200', 'EUR', 120000],
  ['1.200.000', 'COP', 120000000],
  ['5.000', 'CLP', 5000],
  ['1,200', 'JPY', 1200],
  ['1.255', 'KWD', 1255],
  ['0,255', 'KWD', 255],
])('%j in %s is %i minor units', (text, currency, expectedMinor) => {
  expect(createAmountSchema(currency).parse(text)).toBe(expectedMinor);
});

test.each([
  ['1,200', 'EUR', 'two ways'],
  ['1.200', 'EUR', 'two ways'],
  ['1,200', 'KWD', 'two ways'],
  ['0.125', 'EUR', 'at most 2'],
  ['12.5', 'JPY', 'no decimals'],
  ['1,200,50', 'EUR', 'such as'],
  ['1,2,3', 'EUR', 'such as'],
  ['12 50', 'EUR', 'such as'],
  ['-5', 'EUR', 'such as'],
  ['1e3', 'EUR', 'such as'],
  ['', 'EUR', 'such as'],
  ['0,00', 'EUR', 'above zero'],
  ['1234567890', 'EUR', 'too large'],
])('%j in %s is refused', (text, currency, expectedMessage) => {
  expect(createAmountSchema(currency).safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test('a formatted decimal parses to the same amount in every currency', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...currencySchema.options), (amountMinor, currency) => {
      expect(createAmountSchema(currency).parse(formatDecimalAmount(amountMinor, currency))).toBe(amountMinor);
    }),
  );
});

test('shares add up to the total and differ by at most one minor unit', () => {
  expect(splitAmount(10000, 3)).toEqual([3334, 3333, 3333]);
  fc.assert(
    fc.property(amounts, fc.integer({ min: 1, max: 200 }), (totalMinor, shareCount) => {
      const shares = splitAmount(totalMinor, shareCount);
      expect(shares.reduce((sum, share) => sum + share)).toBe(totalMinor);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
  );
});

test("money shows the currency's own decimals", () => {
  expect([formatMoney(123450, 'EUR'), formatMoney(1200, 'JPY')]).toEqual(['€1,234.50', '¥1,200']);
});
