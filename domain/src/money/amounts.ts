import { z } from 'zod';
import { getDecimalCount, type Currency } from './currencies.ts';

// Amounts are integers in the currency's minor unit, such as cents.

const MAX_WHOLE_DIGITS = 9;

const PLAIN_PATTERN = /^(\d*)(?:[.,](\d+))?$/;
/** The decimal mark must differ from the group separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "1,200" is 1200 in English and 1.2 in Spanish. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** "1234.50": the form that the API sends and that an edit field starts with. */
export function formatDecimalAmount(amountMinor: number, currency: Currency): string {
  const decimalCount = getDecimalCount(currency);
  const digits = String(amountMinor).padStart(decimalCount + 1, '0');
  return decimalCount === 0 ? digits : `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

const formatters = new Map<Currency, Intl.NumberFormat>();

/** "€1,234.50". */
export function formatMoney(amountMinor: number, currency: Currency): string {
  const decimalCount = getDecimalCount(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatters.set(currency, formatter);
  return formatter.format(amountMinor / 10 ** decimalCount);
}

function parseAmount(text: string, currency: Currency): { amountMinor: number } | { problem: string } {
  const decimalCount = getDecimalCount(currency);
  const isCanonical = decimalCount === 3 && /^\d+\.\d{3}$/.test(text);
  if (decimalCount > 0 && !isCanonical && AMBIGUOUS_PATTERN.test(text)) {
    return { problem: `That can be read two ways. For thousands write ${text.replace(/\D/, '')}.` };
  }
  const groupedMatch = isCanonical ? null : GROUPED_PATTERN.exec(text);
  const [whole = '', fraction = ''] = groupedMatch
    ? [groupedMatch[1]?.replace(/\D/g, ''), groupedMatch[3]]
    : (PLAIN_PATTERN.exec(text)?.slice(1) ?? []);
  if (whole + fraction === '') return { problem: `Enter an amount, such as ${formatDecimalAmount(1250, currency)}.` };
  if (fraction.length > decimalCount) {
    return { problem: decimalCount === 0 ? `${currency} has no decimals.` : `Use at most ${decimalCount} decimals.` };
  }
  if (whole.length > MAX_WHOLE_DIGITS) return { problem: 'That amount is too large.' };
  const amountMinor = Number(whole + fraction.padEnd(decimalCount, '0'));
  return amountMinor > 0 ? { amountMinor } : { problem: 'Enter an amount above zero.' };
}

/** Reads a typed amount, with a point or a comma, into minor units. It never rounds. */
export function createAmountSchema(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text.trim(), currency);
    if ('amountMinor' in result) return result.amountMinor;
    context.addIssue(result.problem);
    return z.NEVER;
  });
}

/** Shares that add up to totalMinor. The first ones take the remainder, one minor unit each. */
export function splitAmount(totalMinor: number, shareCount: number): number[] {
  const baseMinor = Math.floor(totalMinor / shareCount);
  return Array.from({ length: shareCount }, (_value, index) => baseMinor + Number(index < totalMinor % shareCount));
}
