import { useMemo, useState } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { compareLiveFirst } from '@homestand/domain/games/gameLists';
import { findCurrentMatchdayIndex, groupByMatchday, type Matchday } from '@homestand/domain/games/matchdays';
import { useNowMs } from './useNowMs';

export type MatchdayListItem =
  { type: 'heading'; key: string; matchday: Matchday } | { type: 'game'; key: string; game: Game };

interface MatchdayList {
  matchdays: Matchday[];
  selectedIndex: number;
  selectMatchday: (index: number) => void;
  /** The selected matchday's games, then each later matchday under its heading. Games in play come first. */
  items: MatchdayListItem[];
}

/** Starts on the current matchday and follows it until the user picks another. */
export function useMatchdayList(games: Game[]): MatchdayList {
  const nowMs = useNowMs();
  const [pickedKey, setPickedKey] = useState<string>();
  const matchdays = useMemo(() => groupByMatchday(games), [games]);
  const pickedIndex = matchdays.findIndex(({ key }) => key === pickedKey);
  const currentIndex = useMemo(() => findCurrentMatchdayIndex(matchdays, nowMs), [matchdays, nowMs]);
  const selectedIndex = pickedIndex >= 0 ? pickedIndex : currentIndex;

  const items = useMemo(
    () =>
      matchdays.slice(selectedIndex).flatMap((matchday, index): MatchdayListItem[] => {
        const gameItems = [...matchday.games]
          .sort(compareLiveFirst)
          .map((game) => ({ type: 'game' as const, key: game.id, game }));
        return index === 0 ? gameItems : [{ type: 'heading', key: `heading:${matchday.key}`, matchday }, ...gameItems];
      }),
    [matchdays, selectedIndex],
  );

  return { matchdays, selectedIndex, selectMatchday: (index) => setPickedKey(matchdays[index]?.key), items };
}
