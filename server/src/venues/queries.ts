import sql from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Venue } from '@homestand/domain/leagues/league';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export function listVenues(database: Database, leagueId: string): Promise<Venue[]> {
  return database.queryRows(sql`SELECT id, name, note FROM venues WHERE league_id = ${leagueId} ORDER BY search_name`);
}

export function insertVenue(
  { transaction, league, updatedAt }: LeagueWrite,
  { name, note }: Omit<Venue, 'id'>,
): Promise<Venue> {
  return transaction.queryRow(sql`
    INSERT INTO venues (league_id, name, search_name, note, updated_at)
    VALUES (${league.id}, ${name}, ${normalizeSearchText(name)}, ${note}, ${updatedAt})
    RETURNING id, name, note`);
}

/** The id of the venue with that name, which is created if necessary. An empty name is no venue. */
export async function resolveVenueId(write: LeagueWrite, name: string): Promise<string | null> {
  if (name === '') return null;
  const venue = await write.transaction.queryOptionalRow<{ id: string }>(sql`
    SELECT id FROM venues WHERE league_id = ${write.league.id} AND search_name = ${normalizeSearchText(name)}`);
  return (venue ?? (await insertVenue(write, { name, note: '' }))).id;
}
