import { z } from 'zod';
import { getLastNightGames } from '../games/lastNight.ts';
import { getSportRules } from '../sports/registry.ts';
import { playerSchema, teamSummarySchema, type Player, type TeamSummary } from '../teams/team.ts';
import { listTeamGames, type StatGame, type StatLeague } from './appearances.ts';

export const nightWinnerSchema = z.object({
  player: playerSchema,
  team: teamSummarySchema,
  gameId: z.string(),
  startAt: z.string().nullable(),
  utcOffsetMinutes: z.number(),
  value: z.number().describe('In bowling, the scratch series'),
  parts: z.array(z.number()).describe('In bowling, the pins of each game'),
});
export type NightWinner = z.infer<typeof nightWinnerSchema>;

interface NightInput {
  league: StatLeague;
  /** The division's games. */
  games: readonly StatGame[];
  divisionId: string | undefined;
  players: readonly Player[];
  teams: readonly TeamSummary[];
}

/** The players with last night's best line; several when they tie. */
export function findPlayersOfTheNight({ league, games, divisionId, players, teams }: NightInput): NightWinner[] {
  const { nightAward } = getSportRules(league.sport).statistics;
  if (!nightAward) return [];
  const candidates = listTeamGames(getLastNightGames(games), league, divisionId).flatMap(({ game, statLines }) =>
    statLines.map((line) => ({ game, line, value: nightAward.statistic.getValue([line.stats], league.settings) ?? 0 })),
  );
  const bestValue = Math.max(...candidates.map(({ value }) => value));
  return candidates
    .filter(({ value }) => value > 0 && value === bestValue)
    .flatMap(({ game: { id: gameId, startAt, utcOffsetMinutes }, line, value }) => {
      const player = players.find(({ id }) => id === line.playerId);
      const team = teams.find(({ id }) => id === line.teamId);
      const parts = nightAward.listParts(line.stats);
      return player && team ? [{ player, team, gameId, startAt, utcOffsetMinutes, value, parts }] : [];
    });
}
