import { sheetsApi } from '@homestand/domain/api/sheets';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { useShareDownload } from './useShareDownload';

/** Returns the function that offers the game's blank score sheet to print or share. */
export function usePrintSheet(game: Game): () => void {
  const download = useShareDownload<typeof sheetsApi.printSheet>();
  return () => {
    if (download.isPending) return;
    const fileName = `Score sheet ${formatMatchup({ ...game, status: 'scheduled' })}.pdf`;
    download.mutate({ endpoint: sheetsApi.printSheet, input: { params: { gameId: game.id } }, fileName });
  };
}
