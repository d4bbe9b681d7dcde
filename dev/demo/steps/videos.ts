import { gamesApi } from '@homestand/domain/api/games';
import { videosApi } from '@homestand/domain/api/videos';
import type { Game } from '@homestand/domain/games/game';
import type { League } from '@homestand/domain/leagues/league';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { NEXT_MATCHDAY } from '../createDemoLeague.ts';
import type { Demo } from '../loadDemoData.ts';

// The Blender Foundation's open films stand in for footage. They are shorter than a game, so late marks pass their end.
const BIG_BUCK_BUNNY_ID = 'aqz-KE-bpKQ';
export const SINTEL_ID = 'eRsGyueVLvQ';
const TEARS_OF_STEEL_ID = 'R6MlUcmOul8';

const FILMED_GAME_COUNT = 3;
const BREAK_MINUTES = 5;

async function addRecordings(staff: ApiClient, { settings }: League, game: Game): Promise<void> {
  const params = { gameId: game.id };
  await staff.call(videosApi.addVideo, {
    params,
    body: { url: SINTEL_ID, kind: 'highlights', title: 'All the best moments' },
  });
  const { id } = await staff.call(videosApi.addVideo, { params, body: { url: BIG_BUCK_BUNNY_ID } });
  const periodStartSeconds = Array.from(
    { length: settings.periodCount },
    (_value, index) => 20 + index * (settings.periodMinutes + BREAK_MINUTES) * 60,
  );
  await staff.call(videosApi.setVideoMarks, { params: { ...params, gameVideoId: id }, body: { periodStartSeconds } });
  await staff.call(videosApi.addVideo, {
    params,
    body: { url: `youtu.be/${TEARS_OF_STEEL_ID}?t=95`, kind: 'clip', title: 'The captains have their say' },
  });
}

/** Recordings of the last matchday, and a stream for each game in play. */
export async function addVideos({ staff, leagues }: Demo): Promise<void> {
  await Promise.all(
    leagues.map(async ({ league }) => {
      const { games } = await staff.call(gamesApi.listLeagueGames, { params: { leagueId: league.id } });
      const playedGames = games.filter(
        (game) => game.matchday === NEXT_MATCHDAY - 1 && game.status === 'final' && !game.forfeitedBy,
      );
      for (const game of playedGames.slice(0, FILMED_GAME_COUNT)) await addRecordings(staff, league, game);
      for (const game of games.filter(({ status }) => status === 'live')) {
        await staff.call(videosApi.addVideo, {
          params: { gameId: game.id },
          body: { url: `youtube.com/live/${BIG_BUCK_BUNNY_ID}`, title: `Live from ${game.venue?.name ?? league.name}` },
        });
      }
    }),
  );
}
