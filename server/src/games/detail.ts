import sql, { empty } from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { computeHeadToHead, listPastResults } from '@homestand/domain/games/pastResults';
import { FORM_LENGTH } from '@homestand/domain/standings/form';
import type { Database } from '../database/database.ts';
import { getGameTimeline } from '../events/timeline.ts';
import { getLeague } from '../leagues/queries.ts';
import { listSponsors } from '../sponsors/queries.ts';
import { getTeamStandings } from '../standings/service.ts';
import { getBoxScore } from '../statistics/boxScore.ts';
import { listGameVideos } from '../videos/queries.ts';
import { getGame, SELECT_GAMES } from './queries.ts';

/** The team's final games of any season that started before `game`, newest first. */
function listEarlierGames(
  database: Database,
  game: Game,
  { teamId, opponentId, limit }: { teamId: string; opponentId?: string; limit?: number },
): Promise<Game[]> {
  // The inner query applies the limit before the joins and the JSON building.
  return database.queryRows(sql`
    ${SELECT_GAMES}
    WHERE games.id = ANY(ARRAY(
      SELECT id FROM games
      WHERE (home_team_id = ${teamId} OR away_team_id = ${teamId})
        ${opponentId ? sql`AND ${opponentId} IN (home_team_id, away_team_id)` : empty}
        AND status = 'final' AND start_at < ${game.startAt ?? 'infinity'}
      ORDER BY start_at DESC, id LIMIT ${limit ?? null}
    ))
    ORDER BY games.start_at DESC, games.id`);
}

/** Everything that Game detail shows, in a fixed number of statements. */
export async function getGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  const game = await getGame(database, gameId);
  const { homeTeamId, awayTeamId } = game;
  const [league, sponsors, videos, timeline, boxScore, standings, homeGames, awayGames, meetings] = await Promise.all([
    getLeague(database, game.leagueId, game.seasonId),
    listSponsors(database, game.leagueId),
    listGameVideos(database, gameId),
    getGameTimeline(database, gameId),
    getBoxScore(database, game),
    getTeamStandings(database, [homeTeamId, awayTeamId], game.seasonId),
    listEarlierGames(database, game, { teamId: homeTeamId, limit: FORM_LENGTH }),
    listEarlierGames(database, game, { teamId: awayTeamId, limit: FORM_LENGTH }),
    listEarlierGames(database, game, { teamId: homeTeamId, opponentId: awayTeamId }),
  ]);
  return {
    ...game,
    league,
    sponsors,
    videos,
    timeline,
    boxScore,
    standings: { home: standings.get(homeTeamId) ?? null, away: standings.get(awayTeamId) ?? null },
    recentResults: { home: listPastResults(homeGames, homeTeamId), away: listPastResults(awayGames, awayTeamId) },
    headToHead: computeHeadToHead(meetings, homeTeamId),
  };
}
