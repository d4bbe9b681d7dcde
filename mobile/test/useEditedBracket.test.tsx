import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { useEditedBracket } from '@/hooks/useBracket';
import { callApi } from '@/services/apiClient';
import { getQueryKey, queryClient } from '@/services/queryClient';

jest.mock('@/services/apiClient', () => ({ callApi: jest.fn() }));

test('a failed request does not hand the cached bracket to the form', async () => {
  const params = { leagueId: '1', bracketId: '2' };
  queryClient.setQueryData(getQueryKey(bracketsApi.getBracket, { params }), { name: 'Cached' }, { updatedAt: 1 });
  callApi.mockRejectedValueOnce(new Error('No response')).mockResolvedValue({ name: 'Current' });
  const { result } = renderHook(() => useEditedBracket(params.leagueId, params.bracketId), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toBeUndefined();

  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current.data).toEqual({ name: 'Current' }));
});
