import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../common/collections.ts';
import { allocateReceipts, sumAmountsMinor } from './ledger.ts';

const createShares = (amounts) => amounts.map((amountMinor, index) => ({ chargeId: `c${index}`, amountMinor }));

test("what a player owes on their shares adds up to their balance, whatever the receipts' charges", () => {
  const receiptArbitrary = fc.oneof(
    fc.record({ chargeId: fc.nat(7).map((index) => `c${index}`), amountMinor: fc.nat(2000) }),
    fc.record({ chargeId: fc.constant(null), amountMinor: fc.integer({ min: -1000, max: 2000 }) }),
  );
  fc.assert(
    fc.property(fc.array(fc.nat(2000)).map(createShares), fc.array(receiptArbitrary), (shares, receipts) => {
      fc.pre(sumAmountsMinor(receipts) >= 0);
      const allocations = allocateReceipts(shares, receipts);
      expect(sumBy(allocations, ({ owedMinor }) => owedMinor)).toBe(
        Math.max(sumAmountsMinor(shares) - sumAmountsMinor(receipts), 0),
      );
      for (const { owedMinor, creditMinor, amountMinor } of allocations) {
        expect(owedMinor).toBeGreaterThanOrEqual(0);
        expect(owedMinor + creditMinor).toBeLessThanOrEqual(amountMinor);
      }
    }),
  );
});

test('credit completes a part-paid share before it pays the oldest', () => {
  const receipts = [
    { chargeId: 'c2', amountMinor: 700 },
    { chargeId: null, amountMinor: 500 },
  ];
  expect(allocateReceipts(createShares([1000, 1000, 1000]), receipts)).toMatchObject([
    { owedMinor: 800, creditMinor: 200 },
    { owedMinor: 1000, creditMinor: 0 },
    { owedMinor: 0, creditMinor: 300 },
  ]);
});
