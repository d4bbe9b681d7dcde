import { z } from 'zod';

/** What a card needs, besides the score, to show a game in play. */
export const liveStatusSchema = z.object({ periodLabel: z.string() }).meta({ id: 'LiveStatus' });
export type LiveStatus = z.infer<typeof liveStatusSchema>;
