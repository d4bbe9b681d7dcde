import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { listStandingsColumns } from '@homestand/domain/standings/columns';
import { describeRankingOrder } from '@homestand/domain/standings/labels';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import type { StandingsConfig } from '@homestand/domain/standings/totals';
import { describeZoneMark, formatRankSpan, getZoneMark } from '@homestand/domain/standings/zones';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useFontScale, useIsLargeText } from '@/contexts/fontScale';
import { MarkBadge } from './RankCell';
import { ZoneSwatch } from './ZoneSwatch';

const SYMBOL_WIDTH = 30;

function LegendGrid({ entries }: { entries: { symbol: ReactNode; text: string }[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const symbolStyle = [layout.center, { minWidth: SYMBOL_WIDTH * useFontScale() }];
  if (entries.length === 0) return null;
  return (
    <View style={styles.grid}>
      {[...new Map(entries.map(({ text, symbol }) => [text, symbol]))].map(([text, symbol]) => (
        <View key={text} accessible style={[layout.tightRow, styles.entry, isLargeText && styles.fullRowEntry]}>
          <View style={symbolStyle}>{symbol}</View>
          <Text variant="caption" color="secondary" style={layout.fill}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Spells out the table's zones, marks, abbreviations and ranking order. */
export function StandingsLegend({
  config,
  division,
}: {
  config: StandingsConfig;
  division: DivisionStandings;
}): ReactNode {
  const { rows, zones } = division;
  const zoneEntries = zones.map(({ kind, name, firstRank, lastRank }) => ({
    symbol: <ZoneSwatch kind={kind} />,
    text: `${name} (${formatRankSpan(firstRank, lastRank)})`,
  }));
  const markEntries = rows
    .flatMap((row) => getZoneMark(zones, row.rankRange) ?? [])
    .map((mark) => ({ symbol: <MarkBadge mark={mark} />, text: describeZoneMark(mark).description }));
  const columnEntries = listStandingsColumns(config.sport, rows).map(({ heading, name }) => ({
    symbol: <Text variant="captionStrong">{heading.toUpperCase()}</Text>,
    text: capitalizeText(name),
  }));
  const notes = [
    describeRankingOrder(config),
    getSportRules(config.sport).standings.getNote?.(config.settings),
    rows.some((row) => row.tieExplanation) && 'Tap an underlined position to see what decided the tie.',
  ];
  return (
    <View role="group" aria-label="Legend" style={layout.stack}>
      <LegendGrid entries={[...zoneEntries, ...markEntries]} />
      <LegendGrid entries={columnEntries} />
      <Text variant="caption" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.tight },
  entry: { width: '50%', paddingRight: SPACING.inner },
  fullRowEntry: { width: '100%' },
});
