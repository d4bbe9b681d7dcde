import sql from 'sql-template-tag';
import { deleteMessages } from '../chat/service.ts';
import type { ServerContext } from '../context.ts';
import { createConflictError } from '../http/errors.ts';
import { setLeagueArchived } from '../leagues/archive.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { anonymizeUserPlayers } from '../pickup/accounts.ts';
import { reauthorizeSockets } from '../realtime/publish.ts';
import { retainSuspension } from '../safety/suspensions.ts';
import { deleteUser, listDependentLeagues, listMemberLeagueIds } from './queries.ts';

export const LAST_STAFF_MEMBER = 'last_staff_member';

/** Throws a 409 with code LAST_STAFF_MEMBER while a league depends on the user, unless archivesLeagues is set. */
export function deleteAccount(
  context: ServerContext,
  userId: string,
  { archivesLeagues }: { archivesLeagues: boolean },
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    // An empty write expires the league's cached responses. Its lock stops two staff members from leaving at once.
    for (const leagueId of await listMemberLeagueIds(transaction, userId)) {
      await writeLeague(transactionContext, leagueId, () => Promise.resolve());
    }
    const leagues = await listDependentLeagues(transaction, userId);
    if (leagues.length > 0 && !archivesLeagues) {
      const names = leagues.map(({ name }) => name).join(', ');
      throw createConflictError(LAST_STAFF_MEMBER, `Nobody else runs ${names}. Hand over or archive first.`);
    }
    for (const { id } of leagues) await setLeagueArchived(transactionContext, id, true);
    // A cascade would leave no record for `since` requests.
    await deleteMessages(transactionContext, sql`sender_id = ${userId}`);
    await anonymizeUserPlayers(transactionContext, userId);
    await retainSuspension(transaction, userId);
    await deleteUser(transaction, userId);
    await reauthorizeSockets(transaction, userId);
  });
}
