import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { insertSeason } from '../../src/leagues/queries.ts';

/** Makes a season with no divisions, and the rules that `league` was created with, the current one. */
export async function startEmptySeason({ context: { database } }, { id: leagueId, settings, standingsRules }) {
  const season = { id: randomUUID(), name: 'Next', settings, standingsRules };
  await insertSeason(database, leagueId, season, new Date());
  await database.execute(sql`UPDATE leagues SET current_season_id = ${season.id} WHERE id = ${leagueId}`);
}
