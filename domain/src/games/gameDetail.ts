import { z } from 'zod';
import { timelineEntrySchema } from '../events/timelineEntry.ts';
import { leagueSchema } from '../leagues/league.ts';
import { getSportRules } from '../sports/registry.ts';
import { teamStandingSchema } from '../standings/standings.ts';
import { boxScoreSchema } from '../statistics/boxScore.ts';
import { videoSchema } from '../videos/video.ts';
import { gameSchema, type Game } from './game.ts';
import { headToHeadSchema, pastResultSchema } from './pastResults.ts';

export const gameDetailSchema = gameSchema
  .extend({
    league: leagueSchema,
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
