import { followingApi } from '@homestand/domain/api/following';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { HOUR_MS } from '@homestand/domain/common/durations';
import type { Game } from '@homestand/domain/games/game';
import { NEXT_MATCHDAY, type DemoLeague } from '../createDemoLeague.ts';
import type { Demo } from '../loadDemoData.ts';

const OVERLAP_OFFSET_MS = HOUR_MS;

function getNextGame({ league, games }: DemoLeague, index: number): Game {
  const game = games.filter(({ matchday }) => matchday === NEXT_MATCHDAY).at(index);
  if (!game) throw new Error(`League "${league.name}" has no game on matchday ${NEXT_MATCHDAY}`);
  return game;
}

/** The fan follows teams in three leagues. One game then moves to overlap another, which also puts an alert in the inbox. */
export async function addFollows({ staff, fan, getLeague }: Demo): Promise<void> {
  // The matchday's first games are live, and its last ones are still scheduled.
  const footballGame = getNextGame(getLeague('football'), 0);
  const volleyballGame = getNextGame(getLeague('volleyball'), -1);
  const padelGame = getNextGame(getLeague('padel'), -1);
  for (const { homeTeamId } of [footballGame, volleyballGame, padelGame]) {
    await fan.call(followingApi.followTeam, { params: { teamId: homeTeamId } });
  }
  const startAt = new Date(Date.parse(volleyballGame.startAt ?? '') + OVERLAP_OFFSET_MS).toISOString();
  await staff.call(scheduleApi.updateGame, { params: { gameId: padelGame.id }, body: { startAt } });
}
