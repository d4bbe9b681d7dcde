import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { gamesApi } from '@homestand/domain/api/games';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { ScreenActivityContext } from '@/contexts/screenActivity';
import { useGame } from '@/hooks/useGame';
import { useLeagueGames } from '@/hooks/useLeague';
import { useAttendance } from '@/hooks/usePickup';
import { useTeamGames } from '@/hooks/useTeam';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { signOut } from '@/services/session';
import { createGame } from '../../domain/test/createGame';

jest.mock('@/services/apiClient', () => ({ callApi: () => Promise.reject(new Error('No response')) }));

const game = createGame({ pickupGroupId: 'league' });
const HOOKS = {
  useGame: () => useGame(game.id),
  useLeagueGames: () => useLeagueGames(game.leagueId),
  useTeamGames: () => useTeamGames({ id: game.homeTeamId, leagueId: game.leagueId }),
  useAttendance: () => useAttendance(game.id),
};

describe.each(['active', 'inactive'])('on an %s screen that is offline', (activity) => {
  test.each(Object.keys(HOOKS))('%s has no private data after sign-out', async (hookName) => {
    const input = { params: { leagueId: game.leagueId } };
    queryClient.clear();
    queryClient.setQueryData(getQueryKey(gamesApi.listLeagueGames, input), { games: [game] });
    queryClient.setQueryData(getQueryKey(pickupGamesApi.listAttendances, input), {
      attendances: [{ gameId: game.id }],
    });
    const { result, rerender } = renderHook(HOOKS[hookName], {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <ScreenActivityContext value={activity}>{children}</ScreenActivityContext>
        </QueryClientProvider>
      ),
    });
    expect(JSON.stringify(result.current.data)).toContain(game.id);

    await act(signOut);
    await waitFor(() => expect(result.current.data).toBeUndefined());
    rerender();
    expect(result.current.data).toBeUndefined();
    expect(queryClient.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
  });
});
