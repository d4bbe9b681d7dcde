import { z } from 'zod';

const MAX_MAGNITUDE = 999_999.999;
const VALUE_MESSAGE = 'Enter a number below a million, with at most 3 decimals.';

/** A statistic that league staff define and fill in by hand. It lasts across seasons; its values belong to one. */
export const manualStatisticSchema = z
  .object({ id: z.string(), name: z.string(), isLowestFirst: z.boolean() })
  .meta({ id: 'ManualStatistic' });
export type ManualStatistic = z.infer<typeof manualStatisticSchema>;

export const manualValueSchema = z
  .number(VALUE_MESSAGE)
  .min(-MAX_MAGNITUDE, VALUE_MESSAGE)
  .max(MAX_MAGNITUDE, VALUE_MESSAGE)
  .refine((value) => Number(value.toFixed(3)) === value, VALUE_MESSAGE);

/** Typed text, with a point or a comma. Empty text is null. */
export const manualValueTextSchema = z
  .string()
  .trim()
  .regex(/^-?\d*[.,]?\d*$/, VALUE_MESSAGE)
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
  .pipe(manualValueSchema.nullable());

export interface ManualValue {
  playerId: string;
  /** The player's team when the value was last entered. It decides the value's division. */
  teamId: string;
  value: number;
}

export type ManualStatisticValues = ManualStatistic & { values: ManualValue[] };
