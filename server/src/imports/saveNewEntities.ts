import type { Team } from '@homestand/domain/teams/team';
import { insertDivision } from '../divisions/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { createTeams } from '../teams/service.ts';
import { insertVenue } from '../venues/queries.ts';
import type { NameResolver } from './NameResolver.ts';

/** Creates what `names` has planned, and sets each entity's id to the stored one. */
export async function saveNewEntities(write: LeagueWrite, names: NameResolver): Promise<void> {
  for (const division of names.newDivisions)
    division.id = (await insertDivision(write, { name: division.name, category: '' })).id;
  for (const venue of names.newVenues) venue.id = (await insertVenue(write, { name: venue.name, note: '' })).id;
  const teams = await createTeams(
    write,
    names.newTeams.map(({ name, division }) => ({ name, divisionId: division?.id ?? null })),
  );
  for (const [index, team] of names.newTeams.entries()) team.id = (teams[index] as Team).id;
}
