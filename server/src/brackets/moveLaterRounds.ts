import type { Dayjs } from 'dayjs';
import sql from 'sql-template-tag';
import { computeSeries } from '@homestand/domain/brackets/computeSeries';
import { getVenueTime, LOCAL_DATE_TIME_FORMAT } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { getLocalStart } from '@homestand/domain/scheduling/matchdayChanges';
import { localDateTimeSchema } from '@homestand/domain/scheduling/scheduleChange';
import { createStartMover } from '@homestand/domain/scheduling/scheduleMove';
import { getGame } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listVenues } from '../venues/queries.ts';
import { listBrackets, saveBracket } from './queries.ts';
import { createSlotPlanner } from './slotPlans.ts';

function formatLocalStart(start: Dayjs): string {
  const localStartAt = start.format(LOCAL_DATE_TIME_FORMAT);
  if (localDateTimeSchema.safeParse(localStartAt).success) return localStartAt;
  throw createValidationError({ localStartAt: 'Choose a nearer date.' });
}

/**
 * Call it after previousGames were moved. Each bracket round that has a series planned at or after the first game's old
 * start moves along with them. No stored game changes. A null divisionId selects every division.
 */
export async function moveLaterRounds(
  write: LeagueWrite,
  previousGames: Game[],
  { divisionId, skippedDates }: { divisionId: string | null; skippedDates: string[] },
): Promise<void> {
  const { transaction, league } = write;
  const [previousGame] = previousGames;
  if (!previousGame?.startAt) return;
  const game = await getGame(transaction, previousGame.id);
  const [previousStart, newStart] = [previousGame, game].map(getLocalStart);
  if (!previousStart || !newStart) return;
  const previousStartMs = Date.parse(previousGame.startAt);
  const gameStarts = previousGames.map(getLocalStart);
  const divisionCondition =
    divisionId === null ? sql`true` : sql`(division_id = ${divisionId} OR id = ${game.bracketId})`;
  const brackets = await listBrackets(
    transaction,
    league.id,
    sql`season_id = ${game.seasonId} AND ${divisionCondition}`,
  );
  const venues = await listVenues(transaction, league.id);
  for (const bracket of brackets) {
    const planSlot = createSlotPlanner(bracket, venues, league.timeZone);
    const laterRoundIndexes = [...computeSeries(bracket, []).values()]
      .filter(({ slot }) => Date.parse(planSlot(slot, 1).startAt ?? '') >= previousStartMs)
      .map(({ roundIndex }) => roundIndex);
    const roundStarts = bracket.rounds.map(({ localStartAt }, roundIndex) =>
      localStartAt !== null && laterRoundIndexes.includes(roundIndex) ? getVenueTime(localStartAt, 0) : undefined,
    );
    const starts = [...gameStarts, ...roundStarts].filter((start) => start !== undefined);
    const moveStart = createStartMover({ previousStart, newStart, starts, skippedDates });
    const rounds = bracket.rounds.map((round, roundIndex) => {
      const start = roundStarts[roundIndex];
      return start ? { ...round, localStartAt: formatLocalStart(moveStart(start)) } : round;
    });
    if (laterRoundIndexes.length > 0) await saveBracket(write, { ...bracket, rounds });
  }
}
