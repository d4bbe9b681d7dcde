import { getLocales } from 'expo-localization';
import { sheetsApi } from '@homestand/domain/api/sheets';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { getRegionPaperSize, type PaperSize } from '@homestand/domain/sheets/paperSize';
import { useShareDownload } from './useShareDownload';

export function getDevicePaperSize(): PaperSize {
  return getRegionPaperSize(getLocales()[0].regionCode);
}

/** Returns the function that offers the game's blank score sheet to print or share. */
export function usePrintSheet(game: Game): () => void {
  const download = useShareDownload<typeof sheetsApi.printSheet>();
  return () => {
    if (download.isPending) return;
    const fileName = `Score sheet ${formatMatchup({ ...game, status: 'scheduled' })}.pdf`;
    const input = { params: { gameId: game.id }, query: { paperSize: getDevicePaperSize() } };
    download.mutate({ endpoint: sheetsApi.printSheet, input, fileName });
  };
}
