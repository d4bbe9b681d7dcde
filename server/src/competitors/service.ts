import { competitorsApi } from '@homestand/domain/api/competitors';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { getItemAt, groupBy } from '@homestand/domain/common/collections';
import type { Side } from '@homestand/domain/common/sides';
import {
  getAcademyKey,
  getCompetitorKey,
  listNewAcademyNames,
  type Competitor,
  type NewCompetitor,
} from '@homestand/domain/competitors/competitor';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import { listDivisions } from '../divisions/queries.ts';
import { getGame } from '../games/queries.ts';
import { scheduleGame } from '../games/service.ts';
import { createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { addPlayers } from '../rosters/service.ts';
import { listLeagueTeams } from '../teams/queries.ts';
import { createTeams } from '../teams/service.ts';
import { deleteSeasonEntries, enterCompetitors, listCompetitors } from './queries.ts';

/** Throws a 400 on `field` unless the sport has competitors and divisionIds are the current season's. */
async function requireDivisions(
  { transaction, league }: LeagueWrite,
  divisionIds: string[],
  field: string,
): Promise<void> {
  const { name, hasCompetitors } = getSportRules(league.sport);
  if (!hasCompetitors) throw createValidationError({ [field]: `${name} is played by teams.` });
  const divisions = await listDivisions(transaction, league.id, league.currentSeasonId);
  requireKnownIds(divisionIds, divisions, { [field]: "Choose one of this season's divisions." });
}

/** Returns one competitor per input. A name that its academy already has is that competitor. */
export async function addCompetitors(write: LeagueWrite, inputs: NewCompetitor[]): Promise<Competitor[]> {
  const { transaction, league } = write;
  await requireDivisions(
    write,
    inputs.flatMap(({ divisionIds }) => divisionIds),
    'competitors',
  );
  const getInputKey = ({ name, academyName }: NewCompetitor): string => getCompetitorKey(name, academyName);

  /** Parallel to `inputs`. */
  async function findStoredCompetitors(): Promise<(Competitor | undefined)[]> {
    const competitorsByKey = groupBy(
      await listCompetitors(transaction, league.id, league.currentSeasonId),
      ({ name, team }) => getCompetitorKey(name, team.name),
    );
    return inputs.map((input) => competitorsByKey.get(getInputKey(input))?.[0]);
  }

  const storedTeams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  const newTeams = await createTeams(
    write,
    listNewAcademyNames(inputs, storedTeams).map((name) => ({ name, divisionId: null })),
  );
  const teamIdsByKey = new Map([...storedTeams, ...newTeams].map(({ id, name }) => [getAcademyKey(name), id]));
  const storedCompetitors = await findStoredCompetitors();
  const newInputs = [
    ...groupBy(
      inputs.filter((_input, index) => !storedCompetitors[index]),
      getInputKey,
    ).values(),
  ].flatMap((namesakes) => namesakes.slice(0, 1));
  const newInputsByAcademy = groupBy(newInputs, ({ academyName }) => getAcademyKey(academyName));
  for (const [key, teamId] of teamIdsByKey) {
    const players = newInputsByAcademy.get(key)?.map(({ name }) => ({ name, number: null }));
    if (players) await addPlayers(write, teamId, players);
  }

  const entries = (await findStoredCompetitors()).flatMap((competitor, index) =>
    competitor
      ? getItemAt(inputs, index).divisionIds.map((divisionId) => ({ playerId: competitor.id, divisionId }))
      : [],
  );
  await enterCompetitors(transaction, entries);
  return (await findStoredCompetitors()).filter((competitor) => competitor !== undefined);
}

export async function setCompetitorDivisions(
  write: LeagueWrite,
  playerId: string,
  divisionIds: string[],
): Promise<void> {
  await requireDivisions(write, divisionIds, 'divisionIds');
  await deleteSeasonEntries(write, playerId);
  await enterCompetitors(
    write.transaction,
    divisionIds.map((divisionId) => ({ playerId, divisionId })),
  );
}

export async function createBout(
  write: LeagueWrite,
  input: EndpointBody<typeof competitorsApi.createBout>,
): Promise<Game> {
  const { transaction, league } = write;
  await requireDivisions(write, [input.divisionId], 'divisionId');
  const competitors = await listCompetitors(transaction, league.id, league.currentSeasonId);

  function getAcademyId(side: Side): string {
    const competitor = competitors.find(({ id }) => id === input[`${side}PlayerId`]);
    if (!competitor)
      throw createValidationError({ [`${side}PlayerId`]: "Choose someone from this league's academies." });
    return competitor.team.id;
  }

  const academyIds = { homeTeamId: getAcademyId('home'), awayTeamId: getAcademyId('away') };
  return getGame(transaction, await scheduleGame(write, { ...input, ...academyIds, isKnockout: false }));
}
