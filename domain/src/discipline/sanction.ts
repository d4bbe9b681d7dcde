import { z } from 'zod';
import { formatCount } from '../common/text.ts';
import type { SportTerms } from '../sports/SportRules.ts';
import { playerSchema } from '../teams/team.ts';

export const MAX_SANCTION_GAMES = 99;

export const sanctionSchema = z
  .object({
    id: z.string(),
    teamId: z.string(),
    teamName: z.string(),
    playerId: z.string(),
    player: playerSchema,
    reason: z.string(),
    gameCount: z.number().describe('Length of the suspension'),
    laterGameCount: z.number().describe('Games that the team has played since'),
    gamesRemaining: z.number(),
    status: z.enum(['active', 'served']).describe('A lifted sanction is served'),
    isLifted: z.boolean(),
    gameId: z.string().nullable().describe('The game of the red card; null when staff added the sanction'),
    opponentName: z.string().nullable(),
    issuedAt: z.string(),
    utcOffsetMinutes: z.number().describe("The league's UTC offset at issuedAt"),
  })
  .meta({ id: 'Sanction' });
export type Sanction = z.infer<typeof sanctionSchema>;

type SanctionLength = Pick<Sanction, 'gameCount' | 'laterGameCount' | 'isLifted'>;

export function computeSanctionProgress({
  gameCount,
  laterGameCount,
  isLifted,
}: SanctionLength): Pick<Sanction, 'gamesRemaining' | 'status'> {
  const gamesRemaining = isLifted ? 0 : Math.max(0, gameCount - laterGameCount);
  return { gamesRemaining, status: gamesRemaining > 0 ? 'active' : 'served' };
}

export function isSanctionActive({ status }: Sanction): boolean {
  return status === 'active';
}

/** Each player once, however many active sanctions they have. */
export function listSuspendedPlayerIds(sanctions: readonly Sanction[]): string[] {
  return [...new Set(sanctions.filter(isSanctionActive).map(({ playerId }) => playerId))];
}

/** "2 games left", "Served" or "Lifted". */
export function formatSanctionStatus({ gamesRemaining, isLifted }: Sanction, terms: SportTerms): string {
  if (gamesRemaining > 0) return `${formatCount(gamesRemaining, terms.game, terms.games)} left`;
  return isLifted ? 'Lifted' : 'Served';
}

/** What saving a sanction would do, for the form's preview. */
export function describeSanctionEffect(length: SanctionLength, terms: SportTerms): string {
  const { gamesRemaining } = computeSanctionProgress(length);
  const servedCount = Math.min(length.laterGameCount, length.gameCount);
  const served = servedCount > 0 ? `${formatCount(servedCount, terms.game, terms.games)} already served. ` : '';
  if (gamesRemaining === 0) return `${served}Free to play in the next ${terms.game}.`;
  return `${served}Misses the next ${gamesRemaining === 1 ? terms.game : `${gamesRemaining} ${terms.games}`}.`;
}
