import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { DAY_MS } from '@homestand/domain/common/durations';
import { getVenueDate } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import type { League } from '@homestand/domain/leagues/league';
import type { Player } from '@homestand/domain/teams/team';
import type { ApiClient } from '../backend/ApiClient.ts';
import { generateResult } from './generateResult.ts';
import { generateStatLines } from './generateStatLines.ts';
import type { Random } from './random.ts';

export const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `time` (HH:mm) on the day that is dayCount days from today, in DEMO_TIME_ZONE. */
export function getLocalStartAt(dayCount: number, time: string): string {
  return `${getVenueDate(Date.now() + dayCount * DAY_MS, -new Date().getTimezoneOffset())}T${time}`;
}

export async function recordRandomResult(
  client: ApiClient,
  league: League,
  gameId: string,
  random: Random,
  listPlayers: (game: Game) => Pick<Player, 'id' | 'teamId'>[],
): Promise<Game> {
  const params = { gameId };
  const result = generateResult(league, 0.5, random);
  const game = { ...(await client.call(gamesApi.getGame, { params })), ...result };
  return client.call(resultsApi.recordResult, {
    params,
    body: { ...result, statLines: generateStatLines(game, listPlayers(game), random) },
  });
}
