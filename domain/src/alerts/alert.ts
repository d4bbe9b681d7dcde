import { z } from 'zod';

const alertContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  path: z.string().describe("The app's route that a tap opens"),
});
export type AlertContent = z.infer<typeof alertContentSchema>;

export const inboxAlertSchema = alertContentSchema
  .extend({ id: z.string(), createdAt: z.string(), isRead: z.boolean() })
  .meta({ id: 'Alert' });
export type InboxAlert = z.infer<typeof inboxAlertSchema>;
