import { useMemo, useState, type ReactNode } from 'react';
import type { BracketDetail } from '@homestand/domain/brackets/bracket';
import { computeSeries, listStoredGames, type Series } from '@homestand/domain/brackets/computeSeries';
import { findCurrentSeries } from '@homestand/domain/brackets/currentSeries';
import { formatSeriesGameName, formatSeriesStatus } from '@homestand/domain/brackets/seriesLabels';
import { FINAL_SLOT, getRoundIndex, getSlotPosition } from '@homestand/domain/brackets/slots';
import { GameCard } from '@/components/games/GameCard';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Sheet } from '@/components/ui/Sheet';
import { TabbedPages } from '@/components/ui/TabbedPages';
import { openGame } from '@/services/navigation';
import { getMyTeamIds } from '@/store/follows';
import { RoundPage } from './RoundPage';

interface BracketViewProps {
  bracket: BracketDetail;
  gameId: string | undefined;
  /** True while a cached copy is shown and its first refresh is under way. */
  isCached: boolean;
}

/** One page per round. It opens on the series of gameId, or else on the current one. */
export function BracketView({ bracket, gameId, isCached }: BracketViewProps): ReactNode {
  const seriesBySlot = useMemo(() => computeSeries(bracket, bracket.games), [bracket]);
  const currentSlot = findCurrentSeries(seriesBySlot, { gameId, teamIds: getMyTeamIds() })?.slot ?? FINAL_SLOT;
  // The first refresh may move the view, since a cached copy can be rounds behind. Later results never do.
  const [focus, setFocus] = useState({ slot: currentSlot, isCached });
  if (focus.isCached && !isCached) setFocus({ slot: currentSlot, isCached });
  // The slot outlives isOpen, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ slot: FINAL_SLOT, isOpen: false });
  const sheetSeries = seriesBySlot.get(sheet.slot);
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });

  function openSeries(series: Series): void {
    const [firstGame, secondGame] = listStoredGames(series);
    if (secondGame) setSheet({ slot: series.slot, isOpen: true });
    else if (firstGame) openGame(firstGame.id);
  }

  const pages = bracket.rounds.map(({ name }, roundIndex) => ({
    key: String(roundIndex),
    title: name,
    content: (
      <FontScaleLimit>
        <RoundPage
          bracket={bracket}
          seriesBySlot={seriesBySlot}
          roundIndex={roundIndex}
          focusPosition={getSlotPosition(focus.slot)}
          onPressSeries={openSeries}
        />
      </FontScaleLimit>
    ),
  }));

  return (
    <>
      <TabbedPages
        key={`${focus.slot} ${pages.length}`}
        pages={pages}
        initialKey={String(getRoundIndex(focus.slot, pages.length))}
      />
      {sheetSeries && (
        <Sheet
          isOpen={sheet.isOpen}
          onClose={closeSheet}
          title={sheetSeries.roundName}
          subtitle={formatSeriesStatus(sheetSeries) ?? undefined}
        >
          {listStoredGames(sheetSeries).map((game) => (
            <GameCard
              key={game.id}
              game={game}
              caption={formatSeriesGameName(game)}
              onPress={() => {
                closeSheet();
                openGame(game.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
