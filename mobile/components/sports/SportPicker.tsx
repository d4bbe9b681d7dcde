import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPORTS, type Sport } from '@homestand/domain/sports/sport';
import { SPACING } from '@/constants/theme';
import { SportTile } from './SportTile';

const COLUMN_COUNT = 3;
const SPORT_ROWS = Array.from({ length: Math.ceil(SPORTS.length / COLUMN_COUNT) }, (_value, rowIndex) =>
  SPORTS.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
);

/** A grid that grows to fill the height that its parent has left. */
export function SportPicker({ onSelect }: { onSelect: (sport: Sport) => void }): ReactNode {
  return (
    <View style={styles.grid}>
      {SPORT_ROWS.map((sports, rowIndex) => (
        <View key={rowIndex} style={[styles.grid, styles.row]}>
          {sports.map((sport) => (
            <SportTile key={sport} sport={sport} onPress={() => onSelect(sport)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.inner },
  row: { flexDirection: 'row' },
});
