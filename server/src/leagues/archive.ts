import sql from 'sql-template-tag';
import type { ServerContext } from '../context.ts';
import { writeLeague } from './writeLeague.ts';

export function setLeagueArchived(context: ServerContext, leagueId: string, isArchived: boolean): Promise<void> {
  return writeLeague(context, leagueId, async ({ transaction }) => {
    await transaction.execute(sql`UPDATE leagues SET is_archived = ${isArchived} WHERE id = ${leagueId}`);
  });
}
