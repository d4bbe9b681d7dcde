import { z } from 'zod';
import type { Side } from '../common/sides.ts';
import { formatOrdinal, joinDetails } from '../common/text.ts';
import { sponsorSchema } from '../content/sponsor.ts';
import { timelineEntrySchema } from '../events/timelineEntry.ts';
import { leagueSchema } from '../leagues/league.ts';
import { getSportRules } from '../sports/registry.ts';
import { teamStandingSchema } from '../standings/standings.ts';
import { boxScoreSchema } from '../statistics/boxScore.ts';
import { videoSchema } from '../videos/video.ts';
import { gameSchema, type Game } from './game.ts';
import { getMatchdayName } from './matchdays.ts';
import { headToHeadSchema, pastResultSchema } from './pastResults.ts';

export const gameDetailSchema = gameSchema
  .extend({
    league: leagueSchema,
    sponsors: z.array(sponsorSchema),
    videos: z.array(videoSchema),
    timeline: z.array(timelineEntrySchema),
    boxScore: boxScoreSchema,
    standings: z.object({ home: teamStandingSchema.nullable(), away: teamStandingSchema.nullable() }),
    recentResults: z
      .object({ home: z.array(pastResultSchema), away: z.array(pastResultSchema) })
      .describe("Each team's last results before this game, newest first"),
    headToHead: headToHeadSchema,
  })
  .meta({ id: 'GameDetail' });
export type GameDetail = z.infer<typeof gameDetailSchema>;

/** A game from a list, with as much of its detail as has loaded. */
export type PartialGameDetail = Game & Partial<GameDetail>;

export function isGameDetail(game: PartialGameDetail): game is GameDetail {
  return game.videos !== undefined;
}

/** The periods that were played, and until the game is final those still to come. */
export function listPeriodNames({ sport, status, league, periodScores, timeline }: GameDetail): string[] {
  const playedCount = Math.max(periodScores.length, ...timeline.map(({ period }) => period ?? 0));
  const length =
    status === 'final' && playedCount > 0 ? playedCount : Math.max(playedCount, league.settings.periodCount);
  return Array.from(
    { length },
    (_value, index) =>
      timeline.find(({ period }) => period === index + 1)?.periodLabel ??
      getSportRules(sport).results.getPeriodName(index, league.settings),
  );
}

/** "Matchday 3 · Riverside League". */
export function formatCompetition(game: PartialGameDetail): string {
  const boutDivisionName = game.homePlayer && game.standings?.home?.divisionName;
  return joinDetails([getMatchdayName(game), boutDivisionName, game.league?.name ?? getSportRules(game.sport).name]);
}

/** "2nd · 5-1-2", or a competitor's record and academy. Undefined before the team's first result. */
export function formatStanding(game: PartialGameDetail, side: Side): string | undefined {
  const standing = game.standings?.[side];
  if (game[`${side}Player`]) return joinDetails([standing?.record, game[`${side}Team`].name]);
  return standing?.gamesPlayed
    ? joinDetails([standing.teamCount > 1 && formatOrdinal(standing.rank), standing.record])
    : undefined;
}
