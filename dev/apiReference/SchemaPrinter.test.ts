import { expect, test } from 'vitest';
import { z } from 'zod';
import { SchemaPrinter } from './SchemaPrinter.ts';

const venueSchema = z
  .object({ name: z.string().min(1).max(80), seats: z.int().min(0).max(99).nullable().default(null) })
  .meta({ id: 'Venue' });

test('a request shows optional fields, limits and defaults', () => {
  expect(new SchemaPrinter().printSchema(venueSchema, 'input')).toBe(
    '{\n  name: string; // 1 to 80 characters\n  seats?: integer | null; // 0 to 99; default null\n}',
  );
});

test('a response refers to a named type, which is defined once', () => {
  const printer = new SchemaPrinter();
  const responseSchema = z.object({ venues: z.array(venueSchema), home: venueSchema.nullable() });
  expect(printer.printSchema(responseSchema, 'output')).toBe('{\n  venues: Venue[];\n  home: Venue | null;\n}');
  expect([...printer.definitionsByName]).toEqual([['Venue', expect.stringContaining('seats: integer | null;')]]);
});
