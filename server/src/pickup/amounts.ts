import { z } from 'zod';
import { createAmountSchema } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { parseInput } from '../http/readInput.ts';

/** Throws a 400 on `amount`. The endpoint's schema cannot check it, because the decimals depend on the currency. */
export function parseAmountMinor(amount: string, currency: Currency): number {
  return parseInput(z.object({ amount: createAmountSchema(currency) }), { amount }).amount;
}
