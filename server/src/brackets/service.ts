import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Bracket, BracketDetail, BracketInput, Entrant } from '@homestand/domain/brackets/bracket';
import { computeSeries } from '@homestand/domain/brackets/computeSeries';
import { MIN_THIRD_PLACE_ENTRANTS, resolveRounds } from '@homestand/domain/brackets/rounds';
import { separateTeammates } from '@homestand/domain/brackets/seeding';
import { isDefaultAcademy } from '@homestand/domain/competitors/competitor';
import { hasScore } from '@homestand/domain/games/game';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import type { League } from '@homestand/domain/leagues/league';
import type { Database } from '../database/database.ts';
import { listDivisions } from '../divisions/queries.ts';
import { deleteGames } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { propagateChanges } from '../results/propagateChanges.ts';
import { saveGameSchedules } from '../schedule/queries.ts';
import { listVenues } from '../venues/queries.ts';
import {
  deleteBracketRow,
  getBracket,
  listBracketGames,
  listEntrants,
  relabelGames,
  replaceEntrants,
  saveBracket,
} from './queries.ts';
import { reconcileBrackets } from './reconcileBrackets.ts';
import { applyPlanChange, createSlotPlanner, getFeasibleStart, pickSchedule } from './slotPlans.ts';

export async function getBracketDetail(database: Database, league: League, bracketId: string): Promise<BracketDetail> {
  const bracket = await getBracket(database, league.id, bracketId);
  const games = await listBracketGames(database, [bracketId]);
  const planSlot = createSlotPlanner(bracket, await listVenues(database, league.id), league.timeZone);
  const slotPlans = [...computeSeries(bracket, games).values()]
    .filter(({ participants }) => participants.includes('pending'))
    .map(({ slot }) => planSlot(slot, 1))
    .map((plan) => ({ ...plan, startAt: getFeasibleStart(plan.startAt, plan.slot, games) }));
  return { ...bracket, games, slotPlans };
}

async function resolveEntrants(
  { transaction, league }: LeagueWrite,
  { seasonId, entrants: storedEntrants }: Pick<Bracket, 'seasonId' | 'entrants'>,
  { entrantIds, separatesTeammates }: BracketInput,
): Promise<Entrant[]> {
  // A stored entrant stays valid, and keeps its team, after a transfer or a removal from the roster.
  const candidates = [...(await listEntrants(transaction, league.id, seasonId)), ...storedEntrants];
  requireKnownIds(entrantIds, candidates, { entrantIds: 'Choose entrants that play in this league this season.' });
  const candidatesById = new Map(candidates.map((entrant) => [entrant.id, entrant]));
  const entrants = entrantIds.flatMap((id) => candidatesById.get(id) ?? []);
  if (new Set(entrants.map(({ player }) => player === null)).size > 1) {
    throw createValidationError({ entrantIds: 'Choose either teams or competitors.' });
  }
  if (!separatesTeammates) return entrants;
  const defaultAcademyId = entrants.find(({ team }) => isDefaultAcademy(team))?.team.id;
  return separateTeammates(entrants, ({ id, team }) => (team.id === defaultAcademyId ? id : team.id));
}

/** Saves everything but the entrants. A bracket that has none waits for its qualifiers. */
export async function saveBracketSettings(
  write: LeagueWrite,
  { id, seasonId, entrantCount }: Pick<Bracket, 'id' | 'seasonId' | 'entrantCount'>,
  input: Omit<BracketInput, 'entrantIds' | 'separatesTeammates'>,
): Promise<void> {
  const { transaction, league } = write;
  const { name, divisionId, gameMinutes = estimateGameMinutes(league.sport, league.settings) } = input;
  const rounds = resolveRounds(entrantCount, input.rounds);
  const divisions = await listDivisions(transaction, league.id, seasonId);
  requireKnownIds([divisionId], divisions, { divisionId: "Choose one of this season's divisions." });
  const venueIds = rounds.flatMap((round) => round.venueIds);
  requireKnownIds(venueIds, await listVenues(transaction, league.id), { venueIds: "Choose this league's venues." });
  const thirdPlaceName = entrantCount >= MIN_THIRD_PLACE_ENTRANTS ? input.thirdPlaceName : null;
  await saveBracket(write, { id, seasonId, entrantCount, name, divisionId, rounds, thirdPlaceName, gameMinutes });
}

export async function createBracket(write: LeagueWrite, input: BracketInput): Promise<BracketDetail> {
  const [id, seasonId] = [randomUUID(), write.league.currentSeasonId];
  const entrants = await resolveEntrants(write, { seasonId, entrants: [] }, input);
  await saveBracketSettings(write, { id, seasonId, entrantCount: entrants.length }, input);
  await replaceEntrants(write, id, entrants);
  await reconcileBrackets(write, [id]);
  return getBracketDetail(write.transaction, write.league, id);
}

async function moveReplannedGames(write: LeagueWrite, previousBracket: Bracket, bracket: Bracket): Promise<void> {
  const { transaction, league } = write;
  const venues = await listVenues(transaction, league.id);
  const planPreviousSlot = createSlotPlanner(previousBracket, venues, league.timeZone);
  const planSlot = createSlotPlanner(bracket, venues, league.timeZone);
  const schedules = (await listBracketGames(transaction, [bracket.id])).flatMap((game) => {
    const { id, matchday, bracketSlot, seriesGameNumber } = game;
    if (hasScore(game) || bracketSlot === null || seriesGameNumber === null) return [];
    const { startAt, venueId } = applyPlanChange(
      game,
      pickSchedule(planPreviousSlot(bracketSlot, seriesGameNumber)),
      pickSchedule(planSlot(bracketSlot, seriesGameNumber)),
    );
    if (startAt === game.startAt && venueId === game.venueId) return [];
    const status = game.status === 'postponed' && startAt !== game.startAt ? 'scheduled' : game.status;
    return { id, matchday, startAt, venueId, status };
  });
  await saveGameSchedules(write, schedules);
}

export async function updateBracket(
  write: LeagueWrite,
  bracketId: string,
  input: BracketInput,
): Promise<BracketDetail> {
  const { transaction, league } = write;
  const previousBracket = await getBracket(transaction, league.id, bracketId);
  const entrants = await resolveEntrants(write, previousBracket, input);
  // Unchanged entrants keep their seeds, including the gap that a deleted team left.
  const isReseeded = !isDeepStrictEqual(entrants, previousBracket.entrants);
  const entrantCount = isReseeded ? entrants.length : previousBracket.entrantCount;
  await saveBracketSettings(write, { ...previousBracket, entrantCount }, input);
  if (isReseeded) await replaceEntrants(write, bracketId, entrants);

  const bracket = await getBracket(transaction, league.id, bracketId);
  await moveReplannedGames(write, previousBracket, bracket);
  await reconcileBrackets(write, [bracketId]);
  const slots = [...computeSeries(bracket, []).values()].map(({ slot, roundName }) => ({ slot, roundName }));
  await relabelGames(write, bracket, slots);
  return getBracketDetail(transaction, league, bracketId);
}

export async function deleteBracket(write: LeagueWrite, bracketId: string): Promise<void> {
  const { id } = await getBracket(write.transaction, write.league.id, bracketId);
  const games = await listBracketGames(write.transaction, [id]);
  await propagateChanges(write, games, async () => {
    await deleteGames(
      write,
      games.map((game) => game.id),
    );
    await deleteBracketRow(write, id);
  });
}
