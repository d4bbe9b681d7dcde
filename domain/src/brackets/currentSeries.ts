import { isEntrant, listStoredGames, type Series } from './computeSeries.ts';
import { FINAL_SLOT } from './slots.ts';

/** The series of gameId, else a followed team's open series, else one in play, else the first open one, else the final. */
export function findCurrentSeries(
  seriesBySlot: ReadonlyMap<number, Series>,
  { gameId, teamIds = [] }: { gameId?: string; teamIds?: readonly string[] },
): Series | undefined {
  const allSeries = [...seriesBySlot.values()];
  const openSeries = allSeries.filter(({ winner }) => winner === 'pending');
  return (
    allSeries.find((series) => listStoredGames(series).some(({ id }) => id === gameId)) ??
    openSeries.find(({ participants }) =>
      participants.filter(isEntrant).some(({ team }) => teamIds.includes(team.id)),
    ) ??
    openSeries.find((series) => listStoredGames(series).some(({ status }) => status === 'live')) ??
    openSeries[0] ??
    seriesBySlot.get(FINAL_SLOT)
  );
}
