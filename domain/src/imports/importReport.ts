import { z } from 'zod';
import { encodingSchema } from './encodings.ts';

export const MAX_REPORTED_ROWS = 200;

/** "scoreChanged" is an update that replaces a final result. */
export const rowStatusSchema = z.enum(['problem', 'scoreChanged', 'created', 'updated', 'unchanged', 'skipped']);
export type RowStatus = z.infer<typeof rowStatusSchema>;

const rowReportSchema = z.object({
  rowNumber: z.number(),
  status: rowStatusSchema,
  title: z.string(),
  detail: z.string().optional(),
  value: z.string().optional().describe('The score or the shirt number'),
  note: z.string().optional().describe('The problem, or what changes'),
});
export type RowReport = z.infer<typeof rowReportSchema>;

const questionSchema = z.object({
  option: z.enum(['sheetName', 'encoding', 'columnMapping', 'dateOrder', 'firstMonth', 'divisionId', 'teamId']),
  message: z.string(),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

export const importReportSchema = z
  .object({
    createdCount: z.number(),
    updatedCount: z.number().describe('Includes changed final scores'),
    question: questionSchema.nullable().describe('The request field that the file needs before its rows can be read'),
    rowCounts: z.record(rowStatusSchema, z.number()),
    rows: z.array(rowReportSchema).describe(`The first ${MAX_REPORTED_ROWS} of each status`),
    newNames: z.object({ divisions: z.array(z.string()), teams: z.array(z.string()), venues: z.array(z.string()) }),
    notices: z.array(z.string()),
    encodingSamples: z
      .array(z.object({ encoding: encodingSchema, sample: z.string() }))
      .describe('The same words in each encoding. Empty for Unicode text and .xlsx'),
    sheetNames: z.array(z.string()),
    sheetName: z.string(),
    hasHeaderRow: z.boolean(),
    columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
    columnMapping: z.record(z.string(), z.string().nullable()),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;
