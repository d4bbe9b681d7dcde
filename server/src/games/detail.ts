import sql, { empty } from 'sql-template-tag';
import { getEntrantId } from '@homestand/domain/brackets/bracket';
import type { Game } from '@homestand/domain/games/game';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { computeHeadToHead, listPastResults } from '@homestand/domain/games/pastResults';
import { FORM_LENGTH } from '@homestand/domain/standings/form';
import { getBoutStandings } from '../competitors/records.ts';
import type { Database } from '../database/database.ts';
import { getGameTimeline } from '../events/timeline.ts';
import { getLeague } from '../leagues/queries.ts';
import { listSponsors } from '../sponsors/queries.ts';
import { getTeamStandings } from '../standings/service.ts';
import { getBoxScore } from '../statistics/boxScore.ts';
import { listGameVideos } from '../videos/queries.ts';
import { getGame, SELECT_GAMES } from './queries.ts';

/** The entrant's final games of any season that started before `game`, newest first. */
function listEarlierGames(
  database: Database,
  game: Game,
  { entrantId, opponentId, limit }: { entrantId: string; opponentId?: string; limit?: number },
): Promise<Game[]> {
  const [homeId, awayId] = game.homePlayer
    ? [sql`home_player_id`, sql`away_player_id`]
    : [sql`home_team_id`, sql`away_team_id`];
  // The inner query applies the limit before the joins and the JSON building.
  return database.queryRows(sql`
    ${SELECT_GAMES}
    WHERE games.id = ANY(ARRAY(
      SELECT id FROM games
      WHERE (${homeId} = ${entrantId} OR ${awayId} = ${entrantId})
        ${opponentId ? sql`AND ${opponentId} IN (${homeId}, ${awayId})` : empty}
        AND status = 'final' AND start_at < ${game.startAt ?? 'infinity'}
      ORDER BY start_at DESC, id LIMIT ${limit ?? null}
    ))
    ORDER BY games.start_at DESC, games.id`);
}

/** Everything that Game detail shows, in a fixed number of statements. */
export async function getGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  const game = await getGame(database, gameId);
  const [homeId, awayId] = [getEntrantId(game, 'home'), getEntrantId(game, 'away')];
  const [league, sponsors, videos, timeline, boxScore, standings, homeGames, awayGames, meetings] = await Promise.all([
    getLeague(database, game.leagueId, game.seasonId),
    listSponsors(database, game.leagueId),
    listGameVideos(database, gameId),
    getGameTimeline(database, gameId),
    getBoxScore(database, game),
    game.homePlayer ? getBoutStandings(database, game) : getTeamStandings(database, [homeId, awayId], game.seasonId),
    listEarlierGames(database, game, { entrantId: homeId, limit: FORM_LENGTH }),
    listEarlierGames(database, game, { entrantId: awayId, limit: FORM_LENGTH }),
    listEarlierGames(database, game, { entrantId: homeId, opponentId: awayId }),
  ]);
  return {
    ...game,
    league,
    sponsors,
    videos,
    timeline,
    boxScore,
    standings: { home: standings.get(homeId) ?? null, away: standings.get(awayId) ?? null },
    recentResults: { home: listPastResults(homeGames, homeId), away: listPastResults(awayGames, awayId) },
    headToHead: computeHeadToHead(meetings, homeId),
  };
}
