import sql from 'sql-template-tag';
import { computeSeries } from '@homestand/domain/brackets/computeSeries';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { localDateTimeSchema } from '@homestand/domain/scheduling/scheduleChange';
import { getGame } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listVenues } from '../venues/queries.ts';
import { listBrackets, saveBracket } from './queries.ts';
import { createSlotPlanner } from './slotPlans.ts';

function shiftLocalStart(localStartAt: string, shiftMinutes: number): string {
  const shiftedStartAt = getVenueTime(localStartAt, 0).add(shiftMinutes, 'minute').format('YYYY-MM-DDTHH:mm');
  if (localDateTimeSchema.safeParse(shiftedStartAt).success) return shiftedStartAt;
  throw createValidationError({ localStartAt: 'Choose a nearer date.' });
}

/**
 * Call it after previousGame was moved. Each bracket round that has a series planned at or after that game's old start
 * moves by the same wall-clock difference. No stored game changes. A null divisionId selects every division.
 */
export async function moveLaterRounds(
  write: LeagueWrite,
  previousGame: Game,
  divisionId: string | null,
): Promise<void> {
  const { transaction, league } = write;
  const game = await getGame(transaction, previousGame.id);
  if (previousGame.startAt === null || game.startAt === null) return;
  const previousStartMs = Date.parse(previousGame.startAt);
  const shiftMinutes = getVenueTime(game.startAt, game.utcOffsetMinutes).diff(
    getVenueTime(previousGame.startAt, previousGame.utcOffsetMinutes).startOf('minute'),
    'minute',
  );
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
    const rounds = bracket.rounds.map((round, roundIndex) =>
      round.localStartAt !== null && laterRoundIndexes.includes(roundIndex)
        ? { ...round, localStartAt: shiftLocalStart(round.localStartAt, shiftMinutes) }
        : round,
    );
    if (laterRoundIndexes.length > 0) await saveBracket(write, { ...bracket, rounds });
  }
}
