import type { Dayjs } from 'dayjs';
import { z } from 'zod';
import type { GeneratedSchedule } from '../api/scheduleGenerator.ts';
import { FINAL_SLOT } from '../brackets/slots.ts';
import type { Game } from '../games/game.ts';
import { isGameInDivision } from '../games/gameLists.ts';
import type { Matchday } from '../games/matchdays.ts';
import type { LeagueDetail } from '../leagues/league.ts';
import {
  getLocalStart,
  MATCHDAY_ACTIONS,
  moveGames,
  selectAffectedGames,
  type MatchdayAction,
  type MovedGame,
} from './matchdayChanges.ts';

export const matchdayEditSchema = z
  .object({
    action: z.enum(MATCHDAY_ACTIONS),
    divisionId: z.string().nullable(),
    localStartAt: z.string().nullable(),
    movesLaterGames: z.boolean(),
  })
  .refine(({ action, localStartAt }) => action !== 'move' || localStartAt !== null, {
    path: ['localStartAt'],
    error: 'Choose a new date or time.',
  });
export type MatchdayEdit = z.infer<typeof matchdayEditSchema>;

export interface MatchdayContext {
  league: LeagueDetail;
  matchday: Matchday;
  laterMatchdays: Matchday[];
  schedules: GeneratedSchedule[];
}

/** What saving an edit would change. */
export interface MatchdayPlan {
  /** The chosen action, and the others that would affect a game. */
  actions: MatchdayAction[];
  /** The matchday's own games that the action affects. */
  games: Game[];
  firstStart: Dayjs | undefined;
  /** The games that can move along. */
  laterGames: Game[];
  /** A bracket whose undrawn rounds can move along. */
  pendingBracketId: string | undefined;
  /** `games`, then laterGames when they move along. */
  affectedGames: Game[];
  /** In the order of affectedGames. Empty until a move has its new start. */
  movedGames: MovedGame[];
  /** Of the schedules that were generated for the chosen divisions. */
  skippedDates: string[];
}

function findPendingBracketId(league: LeagueDetail, games: Game[], divisionId: string | null): string | undefined {
  const feederGames = games.filter(({ bracketSlot }) => (bracketSlot ?? FINAL_SLOT) > FINAL_SLOT);
  return league.brackets.find((bracket) =>
    bracket.hasEntrants
      ? feederGames.some(({ bracketId }) => bracketId === bracket.id)
      : divisionId === null || divisionId === bracket.divisionId,
  )?.id;
}

function listSkippedDates(schedules: GeneratedSchedule[], divisionId: string | null): string[] {
  const divisionSchedules = schedules.filter(
    ({ divisionIds }) => divisionId === null || divisionIds.includes(divisionId),
  );
  return [...new Set(divisionSchedules.flatMap(({ skippedDates }) => skippedDates))];
}

export function planMatchdayEdit(
  { league, matchday, laterMatchdays, schedules }: MatchdayContext,
  { action, divisionId, localStartAt, movesLaterGames }: MatchdayEdit,
): MatchdayPlan {
  const isInDivision = (game: Game): boolean => divisionId === null || isGameInDivision(game, divisionId);
  const divisionGames = matchday.games.filter(isInDivision);
  const games = selectAffectedGames(divisionGames, action);
  const firstStart = games[0] && getLocalStart(games[0]);
  const canMoveLaterGames = action === 'move' && firstStart !== undefined;
  const laterGames = (canMoveLaterGames ? laterMatchdays : [])
    .flatMap((laterMatchday) => laterMatchday.games)
    .filter((game) => game.status === 'scheduled' && game.startAt !== null && isInDivision(game));
  const affectedGames = movesLaterGames ? [...games, ...laterGames] : games;
  const skippedDates = listSkippedDates(schedules, divisionId);
  return {
    actions: MATCHDAY_ACTIONS.filter(
      (value) => value === action || selectAffectedGames(divisionGames, value).length > 0,
    ),
    games,
    firstStart,
    laterGames,
    pendingBracketId: canMoveLaterGames
      ? findPendingBracketId(league, [...games, ...laterGames], divisionId)
      : undefined,
    affectedGames,
    movedGames:
      action === 'move' && localStartAt !== null
        ? moveGames(affectedGames, localStartAt, movesLaterGames ? skippedDates : [])
        : [],
    skippedDates,
  };
}
