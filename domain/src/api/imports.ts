import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { encodingSchema } from '../imports/encodings.ts';
import { GAME_FIELDS, ROSTER_FIELDS, type ImportFields } from '../imports/fields.ts';
import { importReportSchema } from '../imports/importReport.ts';
import { defineEndpoint } from './endpoint.ts';

/** Column name by field. Null leaves the field unread; an omitted field is recognised by its header. */
export type ColumnMapping = Record<string, string | null>;

const flagSchema = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

function createMappingSchema(fields: ImportFields): z.ZodType<ColumnMapping, string> {
  const fieldNames = Object.keys(fields);
  const message = `Give a JSON object with a column name for any of: ${fieldNames.join(', ')}.`;
  return z
    .string(message)
    .describe(`JSON: a column name, or null to read none, by ${fieldNames.join(', ')}`)
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }
    })
    .pipe(z.record(z.string(), z.string(message).nullable(), message))
    .refine((mapping) => Object.keys(mapping).every((field) => fieldNames.includes(field)), message);
}

const sharedOptions = {
  dryRun: flagSchema.default(false).describe('Writes nothing, and reports questions and problems with status 200'),
  divisionId: idSchema.optional().describe('For rows that name no division'),
  sheetName: createTextSchema(LIMITS.nameLength).optional(),
  encoding: encodingSchema.optional().describe('For text that is not Unicode'),
  hasHeaderRow: flagSchema.optional().describe('When false, the columns are "Column 1", "Column 2" and so on'),
};

const gameOptionsSchema = z.object({
  ...sharedOptions,
  columnMapping: createMappingSchema(GAME_FIELDS).optional(),
  dateOrder: z.enum(['dmy', 'mdy'], 'Use dmy or mdy.').optional(),
  firstMonth: z
    .string()
    .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Give a month as YYYY-MM.')
    .optional()
    .describe('YYYY-MM. Dates without a year fall in the twelve months that start with it'),
  confirmScoreChanges: flagSchema.default(false).describe('Lets the file replace final results'),
});
export type GameImportOptions = z.output<typeof gameOptionsSchema>;

const rosterOptionsSchema = z.object({
  ...sharedOptions,
  columnMapping: createMappingSchema(ROSTER_FIELDS).optional(),
  teamId: idSchema.optional().describe('For rows that name no team'),
});
export type RosterImportOptions = z.output<typeof rosterOptionsSchema>;

export type SharedImportOptions = Pick<GameImportOptions, keyof GameImportOptions & keyof RosterImportOptions>;

export const importsApi = {
  importGames: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/imports/games',
    summary:
      'Import games and results into the current season from CSV or .xlsx, all or none. Creates missing teams, divisions and venues.',
    upload: { maxBytes: LIMITS.importBytes },
    body: gameOptionsSchema,
    response: importReportSchema,
  }),
  importRosters: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/imports/rosters',
    summary: 'Import players from CSV or .xlsx, all or none. Creates missing teams and divisions.',
    upload: { maxBytes: LIMITS.importBytes },
    body: rosterOptionsSchema,
    response: importReportSchema,
  }),
};
