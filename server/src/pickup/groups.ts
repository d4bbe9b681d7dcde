import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { getSportRules } from '@homestand/domain/sports/registry';
import { insertGroupChannel } from '../chat/channelQueries.ts';
import type { ServerContext } from '../context.ts';
import { createValidationError } from '../http/errors.ts';
import { createInitializedLeague } from '../leagues/service.ts';
import { writeLeague, type LeagueWrite } from '../leagues/writeLeague.ts';
import { updateLeagueDetails } from '../leagueSetup/leagueDetails.ts';
import { insertTeams } from '../teams/queries.ts';
import { getGroup } from './groupQueries.ts';
import { generateUnusedCode, getGroupByCode, GUESSES_PER_ACCOUNT, GUESSES_PER_IP } from './joinCodes.ts';
import { addMember } from './players.ts';

type Api = typeof pickupGroupsApi;

export function createGroup(
  context: ServerContext,
  userId: string,
  { currency, ...input }: EndpointBody<Api['createGroup']>,
): Promise<PickupGroup> {
  // Two players have no head-to-head record, since they also play on the same side.
  const tiebreakers = getSportRules(input.sport).defaultStandingsRules.tiebreakers.filter(
    (key) => !key.startsWith('headToHead'),
  );
  return createInitializedLeague(
    context,
    userId,
    { ...input, kind: 'pickup', standingsRules: { tiebreakers } },
    async (write) => {
      const { transaction, league } = write;
      const home = { id: randomUUID(), name: 'Reds', color: '#b3261e', logoUrl: null };
      const away = { id: randomUUID(), name: 'Blues', color: '#1d4ed8', logoUrl: null };
      await insertTeams(write, [home, away]);
      await transaction.execute(sql`
      INSERT INTO pickup_groups (league_id, code, currency, home_team_id, away_team_id)
      VALUES (${league.id}, ${await generateUnusedCode(transaction)}, ${currency}, ${home.id}, ${away.id})`);
      await insertGroupChannel(transaction, league.id);
      await addMember(write, userId);
      return getGroup(transaction, league.id);
    },
  );
}

export async function joinGroup(
  context: ServerContext,
  { userId, ipAddress, code }: { userId: string; ipAddress: string; code: string },
): Promise<PickupGroup> {
  await context.rateLimiter.consume(GUESSES_PER_ACCOUNT, userId);
  await context.rateLimiter.consume(GUESSES_PER_IP, ipAddress);
  const { id } = await getGroupByCode(context.database, code);
  return writeLeague(context, id, async (write) => {
    // Read again under the lock: a concurrent removal replaces the code.
    await getGroupByCode(write.transaction, code);
    await addMember(write, userId);
    return getGroup(write.transaction, id);
  });
}

export async function updateGroup(
  write: LeagueWrite,
  { currency, ...details }: EndpointBody<Api['updateGroup']>,
): Promise<void> {
  const { transaction, league } = write;
  await updateLeagueDetails(write, { ...details, keepsLocalTimes: true });
  if (currency === undefined) return;
  const rowCount = await transaction.execute(sql`
    UPDATE pickup_groups SET currency = ${currency}
    WHERE league_id = ${league.id} AND (currency = ${currency} OR NOT EXISTS (
      SELECT FROM charges WHERE league_id = ${league.id}
      UNION ALL SELECT FROM receipts JOIN pickup_players USING (player_id) WHERE league_id = ${league.id}
    ))`);
  if (rowCount === 0)
    throw createValidationError({ currency: "The currency can't change while there are payments in it." });
}
