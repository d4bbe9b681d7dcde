import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { DEFAULT_THIRD_PLACE_NAME, roundSchema } from '@homestand/domain/brackets/rounds';
import { getItemAt } from '@homestand/domain/common/collections';
import { capitalizeText } from '@homestand/domain/common/text';
import type { FlashEntrant, FlashTournament } from '@homestand/domain/flash/flashTournament';
import { fitGameSettings, planFlashTournament, type FlashPlan } from '@homestand/domain/flash/planFlashTournament';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { createBracket, saveBracketSettings } from '../brackets/service.ts';
import { addCompetitors } from '../competitors/service.ts';
import type { ServerContext } from '../context.ts';
import { insertGames } from '../games/queries.ts';
import { createInitializedLeague, getLeagueDetail } from '../leagues/service.ts';
import { type LeagueWrite } from '../leagues/writeLeague.ts';
import { saveDivisions, saveVenues } from '../leagueSetup/lists.ts';
import { updateDivisionTable } from '../standings/queries.ts';
import { createTeams } from '../teams/service.ts';

type GroupedEntrant = FlashEntrant & { divisionId: string };

interface StoredEntrant {
  divisionId: string;
  teamId: string;
  playerId?: string;
}

async function createCompetitors(write: LeagueWrite, entrants: GroupedEntrant[]): Promise<StoredEntrant[]> {
  const competitors = await addCompetitors(
    write,
    entrants.map((entrant) => ({ ...entrant, divisionIds: [entrant.divisionId] })),
  );
  return competitors.map(({ id, team, divisionIds }) => ({
    playerId: id,
    teamId: team.id,
    divisionId: getItemAt(divisionIds, 0),
  }));
}

/** Returns them in the order of tournament.entrants. */
async function createEntrants(
  write: LeagueWrite,
  tournament: FlashTournament,
  { groups }: FlashPlan,
): Promise<StoredEntrant[]> {
  const { divisions } = await saveDivisions(write, {
    divisions: groups.map((_group, index) => ({
      name: groups.length === 1 ? 'Open' : `Group ${String.fromCharCode('A'.charCodeAt(0) + index)}`,
      category: '',
    })),
  });
  const entrants = tournament.entrants.map((entrant, index) => ({
    ...entrant,
    divisionId: getItemAt(
      divisions,
      groups.findIndex((group) => group.includes(index)),
    ).id,
  }));
  if (getSportRules(tournament.sport).hasCompetitors) return createCompetitors(write, entrants);
  const teams = await createTeams(write, entrants);
  return entrants.map(({ divisionId }, index) => ({ divisionId, teamId: getItemAt(teams, index).id }));
}

async function createVenues(write: LeagueWrite, { sport, venueCount }: FlashTournament): Promise<string[]> {
  const term = capitalizeText(getSportRules(sport).terms.playingArea);
  const names = Array.from({ length: venueCount }, (_value, index) => `${term} ${index + 1}`);
  const { venues } = await saveVenues(write, { venues: names.map((name) => ({ name, note: '' })) });
  return venues.sort((first, second) => names.indexOf(first.name) - names.indexOf(second.name)).map(({ id }) => id);
}

async function createSchedule(write: LeagueWrite, tournament: FlashTournament): Promise<void> {
  const plan = planFlashTournament(tournament.entrants.length, tournament);
  const entrants = await createEntrants(write, tournament, plan);
  const venueIds = await createVenues(write, tournament);
  const start = DateTime.fromISO(tournament.localStartAt, { zone: tournament.timeZone });
  await insertGames(
    write,
    plan.groupGames.map(({ home, away, matchday, venueIndex, offsetMinutes }) => ({
      id: randomUUID(),
      divisionId: getItemAt(entrants, home).divisionId,
      homeTeamId: getItemAt(entrants, home).teamId,
      awayTeamId: getItemAt(entrants, away).teamId,
      homePlayerId: getItemAt(entrants, home).playerId,
      awayPlayerId: getItemAt(entrants, away).playerId,
      venueId: getItemAt(venueIds, venueIndex),
      startAt: start.plus({ minutes: offsetMinutes }).toJSDate().toISOString(),
      matchday,
      isKnockout: false,
    })),
  );

  const bracket = {
    name: 'Knockout',
    divisionId: plan.groups.length === 1 ? getItemAt(entrants, 0).divisionId : null,
    gameMinutes: tournament.gameMinutes,
    thirdPlaceName: tournament.hasThirdPlace ? DEFAULT_THIRD_PLACE_NAME : null,
    rounds: plan.knockoutRounds.map(({ name, offsetMinutes }) => {
      const localStartAt = start.plus({ minutes: offsetMinutes }).toFormat("yyyy-MM-dd'T'HH:mm");
      return roundSchema.parse({ name, localStartAt, venueIds, daysBetweenGames: 0 });
    }),
  };
  if (tournament.format === 'knockout') {
    const entrantIds = entrants.map(({ teamId, playerId }) => playerId ?? teamId);
    await createBracket(write, { ...bracket, entrantIds, separatesTeammates: true });
  } else if (tournament.format === 'groups') {
    const seasonId = write.league.currentSeasonId;
    await saveBracketSettings(write, { id: randomUUID(), seasonId, entrantCount: plan.knockoutEntrantCount }, bracket);
    const zone = {
      name: bracket.name,
      kind: 'playoffs',
      firstRank: 1,
      lastRank: tournament.qualifiersPerGroup,
    } as const;
    for (const divisionId of new Set(entrants.map((entrant) => entrant.divisionId)))
      await updateDivisionTable(write, divisionId, { zones: [zone], isScheduleComplete: true });
  }
}

/** Creates a league with its entrants, venues, games and bracket, all or nothing. */
export function createFlashTournament(
  context: ServerContext,
  userId: string,
  tournament: FlashTournament,
): Promise<LeagueDetail> {
  const input = { ...tournament, settings: fitGameSettings(tournament.sport, tournament.gameMinutes) };
  return createInitializedLeague(context, userId, input, async (write) => {
    const { transaction, league } = write;
    await transaction.execute(sql`UPDATE leagues SET is_flash = true WHERE id = ${league.id}`);
    await createSchedule(write, tournament);
    return getLeagueDetail(transaction, league.id, league.currentSeasonId);
  });
}
