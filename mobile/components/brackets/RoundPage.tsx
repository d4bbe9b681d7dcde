import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { BracketDetail } from '@homestand/domain/brackets/bracket';
import { isEntrant, type Series } from '@homestand/domain/brackets/computeSeries';
import { findChampion, listPlacings } from '@homestand/domain/brackets/placings';
import { FINAL_SLOT, getNextSlot, listRoundSlots, THIRD_PLACE_SLOT } from '@homestand/domain/brackets/slots';
import { groupBy } from '@homestand/domain/common/collections';
import { layout, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { Connector } from './Connector';
import { CONNECTOR_WIDTH, useCellHeight } from './dimensions';
import { ChampionCard, Placings } from './Placings';
import { SeriesCard } from './SeriesCard';

/** The series that a row's winners go to (null after the final), and the row's own series. */
type Row = [nextSlot: number | null, slots: number[]];

interface RoundPageProps {
  bracket: BracketDetail;
  seriesBySlot: ReadonlyMap<number, Series>;
  roundIndex: number;
  /** The height to centre on opening, from 0 (top of the bracket) to 1. */
  focusPosition: number;
  onPressSeries: (series: Series) => void;
}

/** One round beside the next. Only the rows near the viewport are mounted. */
export function RoundPage({
  bracket,
  seriesBySlot,
  roundIndex,
  focusPosition,
  onPressSeries,
}: RoundPageProps): ReactNode {
  const [pageHeight, setPageHeight] = useState(0);
  const bottomInset = useBottomInset();
  const rowHeight = 2 * useCellHeight();
  const roundSlots = listRoundSlots(roundIndex, bracket.rounds.length);
  const rows: Row[] = [...groupBy(roundSlots, getNextSlot)];
  const isFinalRound = roundSlots.includes(FINAL_SLOT);

  const visibleRowCount = (pageHeight - bottomInset) / rowHeight;
  const focusIndex = (Math.floor(focusPosition * roundSlots.length) + 0.5) / 2;
  const initialScrollIndex = Math.max(
    0,
    Math.min(focusIndex - visibleRowCount / 2, rows.length - Math.max(1, visibleRowCount)),
  );

  const hasWinner = (slot: number): boolean => isEntrant(seriesBySlot.get(slot)?.winner);
  const hasEntrant = (slot: number): boolean => seriesBySlot.get(slot)?.participants.some(isEntrant) ?? false;

  function renderCard(slot: number): ReactNode {
    const series = seriesBySlot.get(slot);
    const plan = bracket.slotPlans.find((candidate) => candidate.slot === slot);
    return series && <SeriesCard key={slot} series={series} plan={plan} onPress={onPressSeries} />;
  }

  function renderRow({ item: [nextSlot, slots] }: { item: Row }): ReactElement {
    return (
      <View style={[styles.row, { height: rowHeight }]}>
        <Connector
          width={SPACING.gutter}
          height={rowHeight}
          activeLines={roundIndex > 0 ? slots.map(hasEntrant) : []}
          isStraight
        />
        <View style={layout.fill}>{slots.map(renderCard)}</View>
        <Connector width={CONNECTOR_WIDTH} height={rowHeight} activeLines={slots.map(hasWinner)} />
        <View style={layout.fill}>
          {nextSlot === null ? <ChampionCard champion={findChampion(seriesBySlot)} /> : renderCard(nextSlot)}
        </View>
        <Connector
          width={SPACING.gutter}
          height={rowHeight}
          activeLines={nextSlot === null ? [] : [hasWinner(nextSlot)]}
        />
      </View>
    );
  }

  const footer = (
    <>
      <View style={[styles.row, styles.thirdPlace, layout.gutter]}>
        <View style={layout.fill}>{isFinalRound && renderCard(THIRD_PLACE_SLOT)}</View>
        <View style={layout.fill}>{!isFinalRound && renderCard(THIRD_PLACE_SLOT)}</View>
      </View>
      {hasWinner(FINAL_SLOT) && <Placings placings={listPlacings(seriesBySlot)} />}
    </>
  );

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => pageHeight === 0 && setPageHeight(nativeEvent.layout.height)}
    >
      {pageHeight > 0 && (
        <FlatList
          data={rows}
          keyExtractor={([nextSlot]) => String(nextSlot)}
          renderItem={renderRow}
          getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          initialScrollIndex={initialScrollIndex}
          initialNumToRender={Math.ceil(pageHeight / rowHeight) + 1}
          windowSize={5}
          contentContainerStyle={{ paddingTop: SPACING.gutter / 2, paddingBottom: bottomInset }}
          ListFooterComponent={rows.length === 1 ? footer : null}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  thirdPlace: { gap: CONNECTOR_WIDTH },
});
