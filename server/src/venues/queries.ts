import sql from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Venue } from '@homestand/domain/leagues/league';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export function listVenues(database: Database, leagueId: string): Promise<Venue[]> {
  return database.queryRows(sql`SELECT id, name, note FROM venues WHERE league_id = ${leagueId} ORDER BY search_name`);
}

export function findVenue(database: Database, leagueId: string, venueId: string): Promise<Venue | undefined> {
  return database.queryOptionalRow(
    sql`SELECT id, name, note FROM venues WHERE league_id = ${leagueId} AND id = ${venueId}`,
  );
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
