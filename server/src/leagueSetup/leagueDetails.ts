import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { buildAssignments, toJsonb } from '../database/fragments.ts';
import { createValidationError } from '../http/errors.ts';
import { moveToTimeZone, requireValidTimeZone } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { propagateChanges } from '../results/propagateChanges.ts';
import { saveGameSchedules, type GameSchedule } from '../schedule/queries.ts';
import { getDeletionImpact } from './deletion.ts';

async function changeSport({ transaction, league }: LeagueWrite, sport: Sport): Promise<void> {
  const { resultCount, teamCount } = await getDeletionImpact(transaction, league.id);
  if (resultCount > 0) {
    throw createValidationError({
      sport: "The sport can't change once there are scores. Create another league instead.",
    });
  }
  const { name, hasCompetitors, defaultSettings, defaultStandingsRules } = getSportRules(sport);
  const previousRules = getSportRules(league.sport);
  // Entries, games and brackets reference teams in one kind of sport and players in the other.
  if (teamCount > 0 && hasCompetitors !== previousRules.hasCompetitors) {
    throw createValidationError({
      sport: `${name} has no ${previousRules.terms.teams}. Delete them first, or create another league.`,
    });
  }
  await transaction.execute(sql`
    UPDATE seasons SET settings = ${toJsonb(defaultSettings)}, standings_rules = ${toJsonb(defaultStandingsRules)}
    WHERE league_id = ${league.id}`);
}

/** Games of every season embed the sport and store their UTC offset, so all are saved again. */
async function rewriteGames(write: LeagueWrite, timeZone: string, keepsLocalTimes: boolean): Promise<void> {
  const { transaction, league } = write;
  const games = await transaction.queryRows<GameSchedule>(sql`
    SELECT id, start_at AS "startAt", venue_id AS "venueId", matchday, status FROM games WHERE league_id = ${league.id}`);
  const moveGame = (game: GameSchedule): GameSchedule => ({
    ...game,
    startAt: game.startAt && moveToTimeZone(game.startAt, league.timeZone, timeZone),
  });
  await propagateChanges(write, games, () =>
    saveGameSchedules({ ...write, league: { ...league, timeZone } }, keepsLocalTimes ? games.map(moveGame) : games),
  );
}

export async function updateLeagueDetails(
  write: LeagueWrite,
  change: EndpointBody<typeof leagueSetupApi.updateLeague> & { logoUrl?: string | null },
): Promise<void> {
  const { transaction, league } = write;
  const { name, logoUrl, sport = league.sport, timeZone = league.timeZone, keepsLocalTimes = false } = change;
  requireValidTimeZone(timeZone);
  if (sport !== league.sport) await changeSport(write, sport);
  if (sport !== league.sport || timeZone !== league.timeZone) await rewriteGames(write, timeZone, keepsLocalTimes);
  const assignments = buildAssignments({
    name,
    search_name: name && normalizeSearchText(name),
    logo_url: logoUrl,
    sport,
    time_zone: timeZone,
  });
  await transaction.execute(sql`UPDATE leagues SET ${assignments} WHERE id = ${league.id}`);
}
