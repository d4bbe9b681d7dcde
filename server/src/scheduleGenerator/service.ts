import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { MAX_GENERATED_GAMES, type GeneratedSchedule } from '@homestand/domain/api/scheduleGenerator';
import type { League } from '@homestand/domain/leagues/league';
import { countPairings, generateSchedule } from '@homestand/domain/scheduling/generateSchedule';
import type { SchedulePlan, ScheduleSettings } from '@homestand/domain/scheduling/scheduleSettings';
import type { Database } from '../database/database.ts';
import { setScheduleComplete } from '../divisions/queries.ts';
import { deleteMatchingGames, IS_UNPLAYED } from '../games/deletion.ts';
import { insertGames, listSeasonGames } from '../games/queries.ts';
import { createConflictError, createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { convertLocalDateTime } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listVenues } from '../venues/queries.ts';
import { getSchedule, insertSchedule, listDivisionTeamIds } from './queries.ts';

export async function planSchedule(
  database: Database,
  league: League,
  settings: ScheduleSettings,
): Promise<SchedulePlan> {
  const { id: leagueId, currentSeasonId: seasonId } = league;
  const seasonDivisions = await listDivisionTeamIds(database, seasonId);
  requireKnownIds(settings.divisionIds, seasonDivisions, { divisionIds: "Choose among this season's divisions." });
  requireKnownIds(settings.venueIds, await listVenues(database, leagueId), {
    venueIds: "Choose among this league's venues.",
  });
  const divisions = seasonDivisions.filter(({ id }) => settings.divisionIds.includes(id));
  if (countPairings(divisions, settings.meetingCount) > MAX_GENERATED_GAMES) {
    throw createValidationError({
      divisionIds: `That is over ${MAX_GENERATED_GAMES} games. Schedule fewer divisions at a time.`,
    });
  }
  return generateSchedule({
    settings,
    divisions,
    existingGames: await listSeasonGames(database, { leagueId, seasonId }),
    convertLocalDateTime: (localDateTime) => convertLocalDateTime(localDateTime, league.timeZone),
  });
}

export async function createSchedule(write: LeagueWrite, settings: ScheduleSettings): Promise<GeneratedSchedule> {
  const { plannedGames, unscheduledPairings } = await planSchedule(write.transaction, write.league, settings);
  if (plannedGames.length === 0) {
    throw createConflictError(
      'nothing_to_schedule',
      'There is nothing to add: every game is scheduled already, or none fits.',
    );
  }
  const id = randomUUID();
  const games = plannedGames.map((game) => ({ ...game, id: randomUUID(), isKnockout: false }));
  await insertGames(write, games);
  await insertSchedule(write, { id, settings, gameIds: games.map((game) => game.id) });
  // A single round robin may be only the first half of the season.
  if (settings.meetingCount === 2 && unscheduledPairings.length === 0) {
    await setScheduleComplete(write, [...new Set(games.map((game) => game.divisionId))], true);
  }
  const { divisionIds, skippedDates } = settings;
  return { id, createdAt: write.updatedAt, divisionIds, skippedDates, unplayedCount: games.length, playedCount: 0 };
}

export async function undoSchedule(write: LeagueWrite, scheduleId: string): Promise<void> {
  const { settings, gameIds } = await getSchedule(write, scheduleId);
  await deleteMatchingGames(write, sql`games.id = ANY(${gameIds}) AND ${IS_UNPLAYED}`);
  await setScheduleComplete(write, settings.divisionIds, false);
}
