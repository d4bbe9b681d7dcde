import sql from 'sql-template-tag';
import { MAX_SPONSORS_PER_LEAGUE, type Sponsor } from '@homestand/domain/content/sponsor';
import type { Database } from '../database/database.ts';
import { buildAssignments } from '../database/fragments.ts';
import { createTooLargeError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

const SPONSOR_COLUMNS = sql`id, league_id AS "leagueId", name, image_url AS "imageUrl", link_url AS "linkUrl", placements`;

export function listSponsors(database: Database, leagueId: string): Promise<Sponsor[]> {
  return database.queryRows(
    sql`SELECT ${SPONSOR_COLUMNS} FROM sponsors WHERE league_id = ${leagueId} ORDER BY created_at`,
  );
}

export async function insertSponsor(
  { transaction, league, updatedAt }: LeagueWrite,
  { name, linkUrl, placements }: Pick<Sponsor, 'name' | 'linkUrl' | 'placements'>,
): Promise<Sponsor> {
  if ((await listSponsors(transaction, league.id)).length >= MAX_SPONSORS_PER_LEAGUE) {
    throw createTooLargeError(`A league can have at most ${MAX_SPONSORS_PER_LEAGUE} sponsors.`);
  }
  return transaction.queryRow(sql`
    INSERT INTO sponsors (league_id, name, link_url, placements, created_at)
    VALUES (${league.id}, ${name}, ${linkUrl}, ${placements}, ${updatedAt}) RETURNING ${SPONSOR_COLUMNS}`);
}

export function updateSponsor(
  { transaction, league }: LeagueWrite,
  sponsorId: string,
  { name, linkUrl, imageUrl, placements }: Partial<Sponsor>,
): Promise<Sponsor> {
  return transaction.queryRow(sql`
    UPDATE sponsors SET ${buildAssignments({ name, link_url: linkUrl, image_url: imageUrl, placements })}
    WHERE league_id = ${league.id} AND id = ${sponsorId} RETURNING ${SPONSOR_COLUMNS}`);
}

export async function deleteSponsor({ transaction, league }: LeagueWrite, sponsorId: string): Promise<void> {
  await transaction.queryRow(
    sql`DELETE FROM sponsors WHERE league_id = ${league.id} AND id = ${sponsorId} RETURNING id`,
  );
}
