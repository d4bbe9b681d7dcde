import { z } from 'zod';
import { profileSchema } from '../users/profile.ts';

const reportKindSchema = z.enum(['message', 'story', 'user']);
export type ReportKind = z.infer<typeof reportKindSchema>;

/** The reasons that the app offers. The API accepts any text. */
export const REPORT_REASONS = [
  'Harassment or bullying',
  'Hate speech',
  'Sexual or violent content',
  'Spam or scam',
  'Something else',
];

export const reportSchema = z
  .object({
    id: z.string(),
    kind: reportKindSchema,
    targetId: z.string(),
    messageId: z.string().nullable(),
    reporterId: z.string(),
    reason: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** The open reports of one target. Reporters stay anonymous. */
export const reportedItemSchema = z
  .object({
    reportId: z.string().describe('Resolving this report resolves every report of the target'),
    kind: reportKindSchema,
    author: profileSchema,
    sourceName: z.string().describe('Where it was posted'),
    text: z.string().describe('As it was when reported'),
    imageUrl: z.string().nullable(),
    reasons: z.array(z.string()).describe('One per report'),
    createdAt: z.string(),
  })
  .meta({ id: 'ReportedItem' });
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const reportActionSchema = z.enum(['remove', 'dismiss', 'suspend']);
export type ReportAction = z.infer<typeof reportActionSchema>;
