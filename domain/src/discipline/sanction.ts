import { z } from 'zod';
import { formatCount } from '../common/text.ts';
import type { SportRules, SportTerms } from '../sports/SportRules.ts';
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
    gameCount: z.number().describe('Length of the suspension: games, or events in MMA and jiu-jitsu'),
    laterGameCount: z.number().describe('Games that the team has played since, or events that the league has finished'),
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

/** The singular and plural of what gameCount counts. */
type SanctionUnit = Pick<SportTerms, 'game' | 'games'>;

/** A suspended competitor has no bouts to count, so the league's events serve the sanction. */
export function getSanctionUnit({ hasCompetitors, terms }: SportRules): SanctionUnit {
  return hasCompetitors ? { game: 'event', games: 'events' } : terms;
}

export function describeCountdown({ hasCompetitors, terms }: SportRules): string {
  return hasCompetitors
    ? "A sanction counts down as each of the league's events ends."
    : `A sanction counts down with each ${terms.game} the ${terms.team} plays.`;
}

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
export function formatSanctionStatus({ gamesRemaining, isLifted }: Sanction, unit: SanctionUnit): string {
  if (gamesRemaining > 0) return `${formatCount(gamesRemaining, unit.game, unit.games)} left`;
  return isLifted ? 'Lifted' : 'Served';
}

/** What saving a sanction would do, for the form's preview. */
export function describeSanctionEffect(length: SanctionLength, unit: SanctionUnit): string {
  const { gamesRemaining } = computeSanctionProgress(length);
  const servedCount = Math.min(length.laterGameCount, length.gameCount);
  const served = servedCount > 0 ? `${formatCount(servedCount, unit.game, unit.games)} already served. ` : '';
  if (gamesRemaining === 0) return `${served}Free to play in the next ${unit.game}.`;
  return `${served}Misses the next ${gamesRemaining === 1 ? unit.game : `${gamesRemaining} ${unit.games}`}.`;
}
