import { z } from 'zod';

export const SPORTS = [
  'football',
  'basketball',
  'baseball',
  'softball',
  'volleyball',
  'padel',
  'bowling',
  'mma',
  'jiujitsu',
] as const;
export const sportSchema = z.enum(SPORTS, 'Choose a sport.');
export type Sport = z.infer<typeof sportSchema>;
