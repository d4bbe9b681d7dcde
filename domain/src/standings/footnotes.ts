import { formatAdjustment } from './labels.ts';
import type { DivisionStandings, WithdrawalMode } from './standings.ts';

export const WITHDRAWAL_TEXTS: Record<WithdrawalMode, { label: string; description: string }> = {
  forfeitRemaining: {
    label: 'Keep results, forfeit the rest',
    description: 'Its results stand, and its remaining games are forfeited.',
  },
  voidAll: { label: 'Void all its games', description: 'None of its games count, played or not.' },
};

export function listFootnotes({ rows, adjustments }: DivisionStandings): string[] {
  return rows.flatMap(({ teamId, teamName, withdrawalMode }) => [
    ...adjustments
      .filter((adjustment) => adjustment.teamId === teamId)
      .map(({ points, reason }) => `* ${teamName}, ${formatAdjustment(points)}: ${reason}`),
    ...(withdrawalMode ? [`${teamName} withdrew. ${WITHDRAWAL_TEXTS[withdrawalMode].description}`] : []),
  ]);
}
