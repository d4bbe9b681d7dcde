import { z } from 'zod';

/** By ISO 4217 code. */
export const CURRENCY_NAMES = {
  EUR: 'Euro',
  USD: 'US dollar',
  GBP: 'British pound',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BHD: 'Bahraini dinar',
  BOB: 'Bolivian boliviano',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  XAF: 'Central African CFA franc',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CRC: 'Costa Rican colón',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  DOP: 'Dominican peso',
  EGP: 'Egyptian pound',
  GHS: 'Ghanaian cedi',
  GTQ: 'Guatemalan quetzal',
  HNL: 'Honduran lempira',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  ISK: 'Icelandic króna',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  JOD: 'Jordanian dinar',
  KES: 'Kenyan shilling',
  KWD: 'Kuwaiti dinar',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  MAD: 'Moroccan dirham',
  TWD: 'New Taiwan dollar',
  NZD: 'New Zealand dollar',
  NIO: 'Nicaraguan córdoba',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PKR: 'Pakistani rupee',
  PYG: 'Paraguayan guaraní',
  PEN: 'Peruvian sol',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  QAR: 'Qatari riyal',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  RSD: 'Serbian dinar',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TND: 'Tunisian dinar',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  UAH: 'Ukrainian hryvnia',
  UYU: 'Uruguayan peso',
  VES: 'Venezuelan bolívar',
  VND: 'Vietnamese đồng',
  XOF: 'West African CFA franc',
};
export type Currency = keyof typeof CURRENCY_NAMES;

export const currencySchema = z
  .enum(Object.keys(CURRENCY_NAMES) as Currency[], 'Choose a currency.')
  .meta({ id: 'Currency' });

// A table, because Intl's digit counts differ between engines and versions.
const NON_DEFAULT_DECIMAL_COUNTS: Partial<Record<Currency, number>> = {
  CLP: 0,
  ISK: 0,
  JPY: 0,
  KRW: 0,
  PYG: 0,
  VND: 0,
  XAF: 0,
  XOF: 0,
  BHD: 3,
  JOD: 3,
  KWD: 3,
  TND: 3,
};

export function getDecimalCount(currency: Currency): number {
  return NON_DEFAULT_DECIMAL_COUNTS[currency] ?? 2;
}
