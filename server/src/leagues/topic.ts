import { getLeagueTopic } from '@homestand/domain/api/socketMessages';
import { allowViewers } from '../access/policies.ts';
import { listGamesByIds } from '../games/queries.ts';
import type { Topic } from '../realtime/topic.ts';

interface LeagueChange {
  updatedAt: string;
  gameIds: string[];
  /** True when gameIds does not describe the whole change. */
  requiresRefetch: boolean;
}

export const leagueTopic: Topic<LeagueChange> = {
  prefix: 'league',
  async authorize(leagueId, token, context) {
    const { scope } = await allowViewers.authorize({ token, params: { leagueId } }, context);
    return { updatedAt: scope.updatedAt };
  },
  async loadMessages(leagueId, { updatedAt, gameIds, requiresRefetch }, { database }) {
    const topic = getLeagueTopic(leagueId);
    const games = gameIds.length > 0 ? await listGamesByIds(database, gameIds) : [];
    const messages = games.map((game) => ({ type: 'game.updated' as const, topic, game, updatedAt }));
    return requiresRefetch ? [...messages, { type: 'league.updated', topic, updatedAt }] : messages;
  },
};
