import type { Game } from '@homestand/domain/games/game';
import type { League } from '@homestand/domain/leagues/league';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { scheduleGameAnnouncement } from '../following/jobs.ts';
import { getGameChanges } from '../games/queries.ts';
import { publishChange } from '../realtime/publish.ts';
import { lockLeague } from './queries.ts';
import { leagueTopic } from './topic.ts';

/** Above this many changed games, subscribers get one message and fetch the changes. */
const MAX_BROADCAST_GAMES = 20;

export interface LeagueWrite {
  transaction: Database;
  /** Has the current season's rules. For a game, use getGameSettings. */
  league: League;
  settingsBySeasonId: Record<string, GameSettings>;
  /** Set this on every game, team and venue row that the write changes: it is the `since` cursor. */
  updatedAt: string;
  now: Date;
  /** See ServerContext. */
  isConfirmed?: boolean;
  authorId?: string;
}

export function getGameSettings(
  { league, settingsBySeasonId }: LeagueWrite,
  game: Pick<Game, 'seasonId'>,
): GameSettings {
  return settingsBySeasonId[game.seasonId] ?? league.settings;
}

/**
 * Every change to a league's data runs in this transaction. It locks the league, advances its updated_at (which
 * expires its cached responses) and notifies its subscribers at commit.
 */
export function writeLeague<Result>(
  context: ServerContext,
  leagueId: string,
  callback: (write: LeagueWrite) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const { updatedAt, settingsBySeasonId, ...league } = await lockLeague(transaction, leagueId, now, context.authorId);
    const result = await callback({
      transaction,
      league,
      settingsBySeasonId,
      updatedAt,
      now,
      isConfirmed: context.isConfirmed,
      authorId: context.authorId,
    });

    const changes = await getGameChanges(transaction, leagueId, updatedAt, MAX_BROADCAST_GAMES + 1);
    const gameIds = changes.gameIds.length > MAX_BROADCAST_GAMES ? [] : changes.gameIds;
    const requiresRefetch = gameIds.length === 0 || changes.hasDeletions;
    await publishChange(transaction, leagueTopic, leagueId, { updatedAt, gameIds, requiresRefetch });
    await scheduleGameAnnouncement(transaction, leagueId, updatedAt);
    return result;
  });
}
