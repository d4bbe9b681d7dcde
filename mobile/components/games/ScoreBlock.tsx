import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant, type EntrantIdentity } from '@homestand/domain/brackets/bracket';
import type { BySide, Side } from '@homestand/domain/common/sides';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { formatMatchup, formatSideScore, getSideName, hasLost } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { TeamName } from '@/components/teams/TeamName';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { SummaryView } from '@/components/ui/SummaryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { GameStatus } from './GameStatus';

interface ScoreBlockProps {
  game: Game;
  /** A line under each team's name, such as its record. */
  captions?: Partial<BySide<string>>;
  /** Lower and without captions, for when a player or a console needs the height. */
  isCompact?: boolean;
  /** Replaces the game's status between the scores. */
  status?: ReactNode;
  onEntrantPress?: (entrant: EntrantIdentity) => void;
}

type SideProps = ScoreBlockProps & { side: Side };

function TeamCrest({ game, side, isCompact, onEntrantPress }: SideProps): ReactNode {
  const entrant = getSideEntrant(game, side);
  const crest = <EntrantMark entrant={entrant} size={isCompact ? 36 : 50} />;
  if (!onEntrantPress) return crest;
  return (
    <Touchable
      role="link"
      summary={getSideName(game, side)}
      onPress={() => onEntrantPress(entrant)}
      style={[layout.center, styles.crestTarget]}
    >
      {crest}
    </Touchable>
  );
}

function TeamLabels({ game, side, captions, isCompact, align }: SideProps & { align: 'left' | 'right' }): ReactNode {
  const caption = isCompact ? undefined : captions?.[side];
  return (
    <View style={[layout.fill, { alignItems: align === 'left' ? 'flex-start' : 'flex-end' }]}>
      <TeamName
        name={getSideName(game, side)}
        variant={isCompact ? 'caption' : 'bodyStrong'}
        numberOfLines={isCompact ? 1 : 2}
        align={align}
      />
      {caption !== undefined && (
        <Text variant="caption" color="secondary" numberOfLines={1} align={align}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function Score({ game, side }: SideProps): ReactNode {
  const isLong = Math.max(String(game.homeScore).length, String(game.awayScore).length) > 2;
  if (!hasScore(game)) return <View style={styles.score} />;
  const score = formatSideScore(game, side);
  return (
    <SummaryView summary={`${getSideName(game, side)}: ${score}`} style={styles.score}>
      <Text variant={isLong ? 'largeTitle' : 'score'} color={hasLost(game, side) ? 'tertiary' : 'primary'}>
        {score}
      </Text>
    </SummaryView>
  );
}

/** Both teams mirrored around the score and status. A game that has not started shows its time and no score. */
export function ScoreBlock(props: ScoreBlockProps): ReactNode {
  const { game, isCompact, status = <GameStatus game={game} /> } = props;
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  return (
    <View
      role="group"
      aria-label={formatMatchup(game)}
      style={[layout.gutter, isCompact ? styles.compactBlock : styles.block]}
    >
      <FontScaleLimit>
        <View style={layout.tightRow}>
          <TeamCrest {...props} side={leftSide} />
          <Score {...props} side={leftSide} />
          <View style={[layout.center, styles.status]}>{status}</View>
          <Score {...props} side={rightSide} />
          <TeamCrest {...props} side={rightSide} />
        </View>
        <View style={styles.labels}>
          <TeamLabels {...props} side={leftSide} align="left" />
          <TeamLabels {...props} side={rightSide} align="right" />
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: SPACING.tight, paddingVertical: SPACING.inner },
  compactBlock: { paddingTop: 2, paddingBottom: SPACING.tight },
  crestTarget: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  score: { flexGrow: 1, flexBasis: 44, alignItems: 'center' },
  status: { flexShrink: 1, minWidth: 60 },
  labels: { flexDirection: 'row', gap: SPACING.section },
});
