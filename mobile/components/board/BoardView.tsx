import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildBoard, type Board, type BoardSide, type BoardStatus } from '@homestand/domain/games/board';
import type { PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { LiveClock } from '@/components/games/LiveClock';
import { MatchupBackdrop } from '@/components/games/MatchupBackdrop';
import { useOfflineBarHeight } from '@/components/navigation/OfflineBar';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Text, type TextProps } from '@/components/ui/Text';
import { createTextStyle, FONTS, layout } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';

const ASPECT_RATIO = 16 / 9;

/** One hundredth of the height of the largest 16:9 box that fits the window. Every size is a multiple of it. */
function useBoardUnit(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(height - useOfflineBarHeight(), width / ASPECT_RATIO) / 100;
}

function BoardText({
  size,
  font = FONTS.medium,
  style,
  ...props
}: TextProps & { size: number; font?: string }): ReactNode {
  const textStyle = createTextStyle(size * useBoardUnit(), font);
  return <Text align="center" numberOfLines={1} allowFontScaling={false} style={[textStyle, style]} {...props} />;
}

function TeamLabel({ side: { team, name }, align }: { side: BoardSide; align: 'left' | 'right' }): ReactNode {
  const unit = useBoardUnit();
  return (
    <View style={[styles.teamLabel, { gap: 3 * unit, flexDirection: align === 'left' ? 'row' : 'row-reverse' }]}>
      <Crest owner={team} size={15 * unit} />
      <TeamName name={name} align={align} allowFontScaling={false} style={createTextStyle(6.6 * unit, FONTS.bold)} />
    </View>
  );
}

function SideColumn({ side, hasLongScore }: { side: BoardSide; hasLongScore: boolean }): ReactNode {
  const unit = useBoardUnit();
  return (
    <View style={layout.fill}>
      <BoardText size={hasLongScore ? 33 : 44} font={FONTS.clock} style={{ lineHeight: 44 * unit }}>
        {side.score}
      </BoardText>
      {side.scorers.map(({ name, detail }, index) => (
        <View key={index} style={[styles.centeredRow, { gap: 1.5 * unit }]}>
          <BoardText size={4.8} style={layout.shrink}>
            {name}
          </BoardText>
          <BoardText size={4.8} color="secondary" style={styles.scorerDetail}>
            {detail}
          </BoardText>
        </View>
      ))}
    </View>
  );
}

function StatusColumn({ status: { label, clock, detail, isDetailMinor } }: { status: BoardStatus }): ReactNode {
  const unit = useBoardUnit();
  return (
    <View style={[layout.center, { width: 46 * unit, minHeight: 46 * unit }]}>
      <BoardText size={clock || detail ? 6.5 : 10} numberOfLines={2}>
        {label}
      </BoardText>
      {clock && <LiveClock clock={clock} fontSize={16 * unit} allowFontScaling={false} />}
      {detail !== null && (
        <BoardText size={isDetailMinor ? 8 : 16} font={FONTS.clock} numberOfLines={2}>
          {detail}
        </BoardText>
      )}
    </View>
  );
}

function BoardFooter({ board: { periods, competition } }: { board: Board }): ReactNode {
  const unit = useBoardUnit();
  return (
    <View style={[styles.centeredRow, { gap: 4 * unit }]}>
      {periods.map(({ label, score }, index) => (
        <View key={index} style={[styles.centeredRow, { gap: 1.5 * unit }]}>
          <BoardText size={4.4} color="secondary">
            {label}
          </BoardText>
          <BoardText size={4.4}>{score}</BoardText>
        </View>
      ))}
      {periods.length === 0 && (
        <BoardText size={4.4} color="secondary">
          {competition}
        </BoardText>
      )}
    </View>
  );
}

/** Scales with the window and ignores the system font size, since it is read on another screen. */
export function BoardView({ game }: { game: PartialGameDetail }): ReactNode {
  const unit = useBoardUnit();
  const insets = useSafeAreaInsets();
  // Televisions crop up to 5% at each edge.
  const paddingHorizontal = Math.max(useWindowDimensions().width * 0.05, insets.left, insets.right);
  const board = buildBoard(game, useStartLabels(game));
  const [leftSide, rightSide] = board.sides;
  return (
    <View role="group" aria-label={`Board: ${formatMatchup(game)}`} style={{ height: 100 * unit }}>
      <View style={[layout.row, { height: 23 * unit, gap: 12 * unit, paddingHorizontal, paddingTop: 2 * unit }]}>
        <MatchupBackdrop game={game} slantPercent={2} />
        <TeamLabel side={leftSide} align="left" />
        <TeamLabel side={rightSide} align="right" />
      </View>
      <View style={[layout.fill, { paddingHorizontal, paddingBottom: 4 * unit }]}>
        <View style={styles.scores}>
          <SideColumn side={leftSide} hasLongScore={board.hasLongScore} />
          <StatusColumn status={board.status} />
          <SideColumn side={rightSide} hasLongScore={board.hasLongScore} />
        </View>
        <BoardFooter board={board} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  teamLabel: { flex: 1, alignItems: 'center' },
  scores: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: 'auto' },
  centeredRow: { flexDirection: 'row', justifyContent: 'center' },
  scorerDetail: { flexShrink: 0, maxWidth: '60%' },
});
