import { z } from 'zod';
import { idSchema, noteSchema } from '../common/schemas.ts';
import { reportActionSchema, reportedItemSchema, reportSchema } from '../safety/report.ts';
import { defineEndpoint } from './endpoint.ts';

export const REPORT_QUEUE_SIZE = 100;

const reportQueueSchema = z.object({ items: z.array(reportedItemSchema) });

export const reportsApi = {
  createReport: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report one message, story or user that the caller can see. A repeat replaces the reason.',
    body: z.object({
      messageId: idSchema.optional(),
      storyId: idSchema.optional(),
      userId: idSchema.optional(),
      reason: noteSchema.min(1, 'Choose a reason.'),
    }),
    response: reportSchema,
    status: 201,
    ignoresIdempotencyKey: true,
  }),
  listLeagueReports: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/reports',
    summary: `List the league's oldest ${REPORT_QUEUE_SIZE} reported items, except the caller's own content.`,
    response: reportQueueSchema,
  }),
  resolveLeagueReport: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/reports/:reportId/resolution',
    summary: 'Remove the reported content, or dismiss the report.',
    body: z.object({ action: reportActionSchema.exclude(['suspend']) }),
  }),
  listAllReports: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary: `List the oldest ${REPORT_QUEUE_SIZE} reported items, including direct messages and users.`,
    response: reportQueueSchema,
  }),
  resolveReport: defineEndpoint({
    method: 'POST',
    path: '/reports/:reportId/resolution',
    summary: 'Remove the reported content, dismiss the report, or remove the content and suspend its author.',
    body: z.object({ action: reportActionSchema }),
  }),
};
