import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { isSheetProcessing, SHEET_REPLACED_MESSAGE, type ScoreSheet } from '@homestand/domain/sheets/sheet';
import { usePlatform } from '@/contexts/platform';
import { callApi } from '@/services/apiClient';
import { getQueryKey, queryClient, UNSTORED_META } from '@/services/queryClient';
import { showToast } from '@/services/toasts';
import { useApiQuery } from './useApiQuery';

const POLL_INTERVAL_MS = 600;

/** Polls while the server works on the sheet. */
export function useScoreSheet(gameId: string): UseQueryResult<ScoreSheet> {
  return useApiQuery(
    sheetsApi.getSheet,
    { params: { gameId } },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data && isSheetProcessing(state.data) ? POLL_INTERVAL_MS : false),
      meta: { ...UNSTORED_META, isAffectedByGame: (game) => game.id === gameId },
    },
  );
}

/** Explains why the sheet on screen changes when another device replaces it, or a removal restores the earlier one. */
export function useReplacementToast(sheet: ScoreSheet | undefined, isOwnUpload: boolean): void {
  const previousSheetRef = useRef(sheet);
  useEffect(() => {
    const previousSheet = previousSheetRef.current;
    previousSheetRef.current = sheet;
    if (!sheet?.uploadId || !previousSheet?.uploadId || sheet.uploadId === previousSheet.uploadId) return;
    if (previousSheet.hasEarlierSheet && !sheet.hasEarlierSheet) showToast('The earlier sheet is back');
    else if (!isOwnUpload) showToast(SHEET_REPLACED_MESSAGE);
  }, [sheet, isOwnUpload]);
}

export function setCachedSheet(gameId: string, sheet: ScoreSheet): void {
  queryClient.setQueryData(getQueryKey(sheetsApi.getSheet, { params: { gameId } }), sheet);
}

/** The local URI of the sheet's photo. It is downloaded, because its URL needs the user's token. */
export function useSheetPhoto(gameId: string, { photoKey }: ScoreSheet): UseQueryResult<string> {
  const { createTemporaryFile } = usePlatform();
  const endpoint = sheetsApi.getSheetPhoto;
  const input = { params: { gameId } };
  return useQuery({
    queryKey: [...getQueryKey(endpoint, input), photoKey],
    queryFn: async () =>
      createTemporaryFile(await callApi(endpoint, input), { name: `sheet-${photoKey}.webp`, ...endpoint.download }).uri,
    staleTime: 'static',
    gcTime: 60_000,
    meta: UNSTORED_META,
  });
}
