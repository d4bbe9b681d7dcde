import { z } from 'zod';
import { groupBy } from '../common/collections.ts';
import { SIDES, type BySide } from '../common/sides.ts';
import { computeStandings, type StandingsEntrant } from '../standings/computeStandings.ts';
import { FORM_LENGTH, formResultSchema, getFormResult } from '../standings/form.ts';
import { totalsSchema, type StandingsConfig, type StandingsGame } from '../standings/totals.ts';

export const playerStandingSchema = z
  .object({
    rank: z.number(),
    playerId: z.string(),
    playerName: z.string(),
    ...totalsSchema.shape,
    form: z.array(formResultSchema).describe('The last five results, oldest first'),
  })
  .meta({ id: 'PlayerStanding' });
export type PlayerStanding = z.infer<typeof playerStandingSchema>;

export type LineupGame = Omit<StandingsGame, 'homeId' | 'awayId'> & { lineups: BySide<string[]> };

/** Ranks those of `players` who have played. Each gets their side's result. `games` are in schedule order. */
export function computePlayerStandings(
  players: readonly StandingsEntrant[],
  games: readonly LineupGame[],
  config: StandingsConfig,
): PlayerStanding[] {
  // One game per appearance, against an id that is no entrant.
  const appearances = games.flatMap(({ lineups, homeScore, awayScore, periodScores, outcome }) =>
    SIDES.flatMap((side) =>
      lineups[side].map((playerId) => {
        const [homeId, awayId] = side === 'home' ? [playerId, ''] : ['', playerId];
        return { playerId, side, homeId, awayId, homeScore, awayScore, periodScores, outcome };
      }),
    ),
  );
  const appearancesById = groupBy(appearances, ({ playerId }) => playerId);
  const entrants = players.filter(({ id }) => appearancesById.has(id));
  return computeStandings(entrants, appearances, config).map(({ entrant, rank, totals }) => ({
    rank,
    playerId: entrant.id,
    playerName: entrant.name,
    ...totals,
    form: (appearancesById.get(entrant.id) ?? [])
      .slice(-FORM_LENGTH)
      .flatMap(({ outcome, side }) => getFormResult(outcome, side) ?? []),
  }));
}
