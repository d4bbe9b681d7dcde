import { z } from 'zod';
import { getEntrantCrest, getEntrantId, getSideEntrant } from '../brackets/bracket.ts';
import { getOpposingSide, SIDES } from '../common/sides.ts';
import { FORM_LENGTH, formResultSchema, getFormResult, type FormResult } from '../standings/form.ts';
import { teamSummarySchema } from '../teams/team.ts';
import type { Game } from './game.ts';
import { formatOwnScore } from './gameLabels.ts';

/** A final game from one team's point of view. */
export const pastResultSchema = z
  .object({
    gameId: z.string(),
    startAt: z.string().nullable(),
    utcOffsetMinutes: z.number(),
    isHome: z.boolean(),
    opponent: teamSummarySchema,
    result: formResultSchema,
    scoreFor: z.number(),
    scoreAgainst: z.number(),
    scoreText: z.string().describe('"2–0", or the method of a bout'),
  })
  .meta({ id: 'PastResult' });
export type PastResult = z.infer<typeof pastResultSchema>;

export const headToHeadSchema = z
  .object({ wins: z.number(), draws: z.number(), losses: z.number(), latestResults: z.array(pastResultSchema) })
  .describe("Earlier meetings in every season, from the home team's point of view");
export type HeadToHead = z.infer<typeof headToHeadSchema>;

/** Skips games that are not the entrant's or have no result. */
export function listPastResults(games: readonly Game[], entrantId: string): PastResult[] {
  return games.flatMap((game) => {
    const side = SIDES.find((candidate) => getEntrantId(game, candidate) === entrantId);
    const result = side && game.outcome && getFormResult(game.outcome, side);
    if (!side || !result) return [];
    const opposingSide = getOpposingSide(side);
    return {
      gameId: game.id,
      startAt: game.startAt,
      utcOffsetMinutes: game.utcOffsetMinutes,
      isHome: side === 'home',
      opponent: getEntrantCrest(getSideEntrant(game, opposingSide)),
      result,
      scoreFor: game[`${side}Score`],
      scoreAgainst: game[`${opposingSide}Score`],
      scoreText: formatOwnScore(game, side),
    };
  });
}

/** `meetings` must be newest first. */
export function computeHeadToHead(meetings: readonly Game[], entrantId: string): HeadToHead {
  const results = listPastResults(meetings, entrantId);
  const countResults = (expected: FormResult): number => results.filter(({ result }) => result === expected).length;
  return {
    wins: countResults('win'),
    draws: countResults('draw'),
    losses: countResults('loss'),
    latestResults: results.slice(0, FORM_LENGTH),
  };
}
