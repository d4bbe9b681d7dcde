import { z } from 'zod';

export const SIDES = ['home', 'away'] as const;
export const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;
export type BySide<Value> = Record<Side, Value>;

export function getOpposingSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}
