import { DAY_MS } from '@homestand/domain/common/durations';
import { joinDetails } from '@homestand/domain/common/text';
import { findKeyGames, findOverlaps, isUpcomingGame, type KeyGames } from '@homestand/domain/following/agenda';
import type { FeedTeam } from '@homestand/domain/following/feed';
import type { Game } from '@homestand/domain/games/game';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import type { VideoWithGame } from '@homestand/domain/videos/video';
import type { FeedContent } from '@/hooks/useFollowingFeed';

/** Until the list is expanded it has each team's next game, and the other games that start within this time. */
const COLLAPSED_RANGE_MS = 6 * DAY_MS;

export type FeedItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'featuredGame' | 'game'; game: Game; caption: string; overlappingGames: Game[] }
  | { type: 'laterGamesToggle'; laterCount: number; terms: Pick<SportTerms, 'game' | 'games'> }
  | { type: 'team'; team: FeedTeam; keyGames: KeyGames }
  | { type: 'video'; video: VideoWithGame }
);

function buildSection(title: string, items: FeedItem[]): FeedItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];
}

/** "Bout" or "match" when that is the word for every one of `games`. */
function getSharedTerms(games: Game[]): Pick<SportTerms, 'game' | 'games'> {
  const [terms, ...otherTerms] = games.map((game) => getSportRules(game.sport).terms);
  return terms && otherTerms.every(({ game }) => game === terms.game) ? terms : { game: 'game', games: 'games' };
}

export function buildFeedItems({ teams, games, videos }: FeedContent, nowMs: number, isExpanded: boolean): FeedItem[] {
  const teamsByLeagueId = new Map(teams.map((team) => [team.leagueId, team]));
  const teamItems = teams.map((team) => ({
    type: 'team' as const,
    key: team.id,
    team,
    keyGames: findKeyGames(games, team.id, nowMs),
  }));
  const nextGames = new Set(teamItems.map(({ keyGames }) => keyGames.nextGame));
  const liveGames = games.filter((game) => game.status === 'live');
  const upcomingGames = games.filter((game) => isUpcomingGame(game, nowMs));
  const nearGames = upcomingGames.filter(
    (game) => nextGames.has(game) || Date.parse(game.startAt ?? '') < nowMs + COLLAPSED_RANGE_MS,
  );
  const laterCount = upcomingGames.length - nearGames.length;
  const overlapsByGameId = findOverlaps(
    games,
    (game) => teamsByLeagueId.get(game.leagueId)?.gameMinutes ?? estimateGameMinutes(game.sport),
  );

  function buildGameItem(game: Game): FeedItem {
    const captionParts = [
      getSportRules(game.sport).name,
      game.roundName,
      teamsByLeagueId.get(game.leagueId)?.league.name,
    ];
    return {
      type: game.status === 'live' || nextGames.has(game) ? 'featuredGame' : 'game',
      key: game.id,
      game,
      caption: joinDetails(captionParts),
      // Once a game is live it is too late to plan around it.
      overlappingGames: game.status === 'live' ? [] : (overlapsByGameId.get(game.id) ?? []),
    };
  }

  const comingItems = (isExpanded ? upcomingGames : nearGames).map(buildGameItem);
  if (laterCount > 0)
    comingItems.push({
      type: 'laterGamesToggle',
      key: 'laterGamesToggle',
      laterCount,
      terms: getSharedTerms(upcomingGames.filter((game) => !nearGames.includes(game))),
    });
  return [
    ...buildSection('Live now', liveGames.map(buildGameItem)),
    ...buildSection('Coming up', comingItems),
    ...buildSection('Your teams', teamItems),
    ...buildSection(
      'Latest videos',
      videos.map((video) => ({ type: 'video', key: video.id, video })),
    ),
  ];
}
