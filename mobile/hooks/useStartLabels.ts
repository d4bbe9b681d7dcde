import type { Game } from '@homestand/domain/games/game';
import { getStartLabels, type StartLabels } from '@homestand/domain/games/gameLabels';
import { useNowMs } from './useNowMs';

/** A game's date and time at the venue, with a zone label when the phone's clock differs on that date. */
export function useStartLabels(game: Pick<Game, 'startAt' | 'utcOffsetMinutes'>): StartLabels | null {
  return getStartLabels(game, useNowMs(), -new Date(game.startAt ?? 0).getTimezoneOffset());
}
