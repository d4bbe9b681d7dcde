import { joinPhrases } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup, getStatusLabel } from '@homestand/domain/games/gameLabels';
import { useChangeAnnouncement } from './useAnnouncement';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Announces each change of the game's score or status while the screen is active. */
export function useScoreAnnouncement(game: Game): void {
  // `detail` is the score within a set, or the outs.
  const status = game.status === 'live' ? game.liveStatus?.detail : getStatusLabel(game);
  useChangeAnnouncement(joinPhrases([formatMatchup(game), status]), useIsScreenVisible());
}
