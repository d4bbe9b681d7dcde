import { z } from 'zod';
import type { Side } from '../common/sides.ts';
import type { Outcome } from '../results/gameResult.ts';

export const FORM_LENGTH = 5;

export const formResultSchema = z.enum(['win', 'draw', 'loss']);
export type FormResult = z.infer<typeof formResultSchema>;

/** Returns null for a no contest. A double loss is a loss for each side. */
export function getFormResult(outcome: Outcome, side: Side): FormResult | null {
  if (outcome === 'noContest') return null;
  if (outcome === 'draw') return 'draw';
  return outcome === side ? 'win' : 'loss';
}
