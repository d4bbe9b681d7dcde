import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { formatOrdinal } from '@homestand/domain/common/text';
import type { StandingsHistory } from '@homestand/domain/standings/standings';
import { ZONE_COLORS } from '@homestand/domain/standings/zoneColors';
import type { Zone } from '@homestand/domain/standings/zones';
import { Crest } from '@/components/teams/Crest';
import { FONTS } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

const CREST_SIZE = 24;
const RANK_HEIGHT = 26;
const PLOT_LEFT = 36;
const PLOT_RIGHT_MARGIN = 48;
const AXIS_HEIGHT = 24;
const MAX_AXIS_LABEL_COUNT = 7;
const MIN_DOT_SPACING = 12;

interface PositionsChartProps {
  history: StandingsHistory;
  zones: readonly Zone[];
  selectedSeries: StandingsHistory['teams'][number];
  matchdayIndex: number;
}

/** Every team's position after each matchday, with one team's line and one matchday picked out. */
export function PositionsChart({
  history: { matchdays, teams },
  zones,
  selectedSeries,
  matchdayIndex,
}: PositionsChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotHeight = teams.length * RANK_HEIGHT;
  const stepWidth = (width - PLOT_LEFT - PLOT_RIGHT_MARGIN) / Math.max(1, matchdays.length - 1);
  const isDense = stepWidth < MIN_DOT_SPACING;
  const labelInterval = Math.ceil(matchdays.length / MAX_AXIS_LABEL_COUNT);
  const getX = (index: number): number => PLOT_LEFT + index * stepWidth;
  const getY = (rank: number): number => (rank - 0.5) * RANK_HEIGHT;
  const getPoints = (ranks: number[]): string => ranks.map((rank, index) => `${getX(index)},${getY(rank)}`).join(' ');
  const labelProps = { fill: colors.secondary, fontFamily: FONTS.regular, fontSize: 12, textAnchor: 'middle' } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`Positions of ${selectedSeries.team.name}: ${selectedSeries.ranks.map(formatOrdinal).join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: plotHeight + AXIS_HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={plotHeight + AXIS_HEIGHT}>
          {zones.map(({ kind, firstRank, lastRank }) => (
            <Rect
              key={firstRank}
              y={(firstRank - 1) * RANK_HEIGHT}
              width={width}
              height={Math.max(0, Math.min(lastRank, teams.length) - firstRank + 1) * RANK_HEIGHT}
              fill={colors[ZONE_COLORS[kind]]}
              opacity={0.12}
            />
          ))}
          <Line
            x1={getX(matchdayIndex)}
            x2={getX(matchdayIndex)}
            y2={plotHeight}
            stroke={colors.outline}
            strokeDasharray="3 3"
          />
          {teams.map(({ team }, index) => (
            <SvgText key={team.id} x={16} y={getY(index + 1) + 5} {...labelProps}>
              {index + 1}
            </SvgText>
          ))}
          {matchdays.map(
            ({ key, axisLabel }, index) =>
              index % labelInterval === 0 && (
                <SvgText key={key} x={getX(index)} y={plotHeight + 17} {...labelProps}>
                  {axisLabel}
                </SvgText>
              ),
          )}
          {teams.map(({ team, ranks }) => (
            <Polyline
              key={team.id}
              points={getPoints(ranks)}
              fill="none"
              stroke={colors.separator}
              opacity={isDense ? 0.3 : 0.7}
            />
          ))}
          <Polyline
            points={getPoints(selectedSeries.ranks)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {selectedSeries.ranks.map(
            (rank, index) =>
              (index === matchdayIndex || !isDense) && (
                <Circle
                  key={index}
                  cx={getX(index)}
                  cy={getY(rank)}
                  r={index === matchdayIndex ? 7 : 4}
                  fill={index === matchdayIndex ? selectedSeries.team.color : colors.page}
                  stroke={colors.primary}
                  strokeWidth={2}
                />
              ),
          )}
        </Svg>
      )}
      <View style={styles.crests}>
        {teams.map(({ team }) => (
          <Crest key={team.id} owner={team} size={CREST_SIZE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crests: { position: 'absolute', top: (RANK_HEIGHT - CREST_SIZE) / 2, right: 12, gap: RANK_HEIGHT - CREST_SIZE },
});
