import { statisticsApi } from '@homestand/domain/api/statistics';
import type { Demo } from '../loadDemoData.ts';

const STATISTICS = [
  { sport: 'football', name: 'Player of the match', isLowestFirst: false, range: [1, 3] },
  { sport: 'basketball', name: 'Charges taken', isLowestFirst: false, range: [1, 7] },
  { sport: 'bowling', name: 'Fewest open frames', isLowestFirst: true, range: [38, 80] },
] as const;
const LISTED_PLAYER_SHARE = 0.2;

export async function addManualStatistics({ staff, getLeague }: Demo): Promise<void> {
  for (const { sport, range, ...fields } of STATISTICS) {
    const { league, players, random } = getLeague(sport);
    const values = players
      .filter(() => random.nextFloat() < LISTED_PLAYER_SHARE)
      .map(({ id }) => ({ playerId: id, value: random.nextInteger(range[0], range[1]) }));
    await staff.call(statisticsApi.createManualStatistic, {
      params: { leagueId: league.id },
      body: { ...fields, values },
    });
  }
}
