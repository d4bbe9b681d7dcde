import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Division, Venue } from '@homestand/domain/leagues/league';
import { toJsonb } from '../database/fragments.ts';
import { listDivisions } from '../divisions/queries.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listVenues } from '../venues/queries.ts';

interface ListItem {
  id?: string;
  name: string;
}

/** Throws a 400 on `field` when an item's id is not among storedItems. */
function buildRows(field: string, items: ListItem[], storedItems: { id: string }[]): object[] {
  const ids = items.map(({ id }) => id);
  requireKnownIds(ids, storedItems, { [field]: 'One of these was deleted. Go back and open the list again.' });
  return items.map(({ id = randomUUID(), ...item }, sortIndex) => ({
    ...item,
    id,
    searchName: normalizeSearchText(item.name),
    sortIndex,
  }));
}

export async function saveDivisions(
  { transaction, league }: LeagueWrite,
  { divisions }: EndpointBody<typeof leagueSetupApi.saveDivisions>,
): Promise<{ divisions: Division[] }> {
  const storedDivisions = await listDivisions(transaction, league.id, league.currentSeasonId);
  const unlistedDivisions = storedDivisions.filter(({ id }) => !divisions.some((division) => division.id === id));
  const rows = buildRows('divisions', [...divisions, ...unlistedDivisions], storedDivisions);
  await transaction.execute(sql`
    INSERT INTO divisions (id, league_id, season_id, name, search_name, category, sort_index)
    SELECT id, ${league.id}, ${league.currentSeasonId}, name, "searchName", category, "sortIndex"
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS items (id uuid, name text, "searchName" text, category text, "sortIndex" integer)
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, search_name = excluded.search_name, category = excluded.category, sort_index = excluded.sort_index`);
  return { divisions: await listDivisions(transaction, league.id, league.currentSeasonId) };
}

export async function saveVenues(
  { transaction, league, updatedAt }: LeagueWrite,
  { venues }: EndpointBody<typeof leagueSetupApi.saveVenues>,
): Promise<{ venues: Venue[] }> {
  const rows = buildRows('venues', venues, await listVenues(transaction, league.id));
  // An unchanged venue keeps its updated_at, so that phones do not download its games again.
  await transaction.execute(sql`
    INSERT INTO venues (id, league_id, name, search_name, note, updated_at)
    SELECT id, ${league.id}, name, "searchName", note, ${updatedAt}
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS items (id uuid, name text, "searchName" text, note text)
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, search_name = excluded.search_name, note = excluded.note, updated_at = excluded.updated_at
    WHERE (venues.name, venues.note) <> (excluded.name, excluded.note)`);
  return { venues: await listVenues(transaction, league.id) };
}
