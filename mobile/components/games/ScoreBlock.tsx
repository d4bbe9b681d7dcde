import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BySide, Side } from '@homestand/domain/common/sides';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { formatMatchup, hasLost } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { GameStatus } from './GameStatus';

/** The block is pinned on most screens, so its text must not grow to fill them. */
const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_LARGE_NAMES = 360;

interface ScoreBlockProps {
  game: Game;
  /** A line under each team's name, such as its record. */
  captions?: Partial<BySide<string>>;
  /** One low row, for when a player or a console needs the height. */
  isCompact?: boolean;
  /** Replaces the game's status between the scores. */
  status?: ReactNode;
  onTeamPress?: (teamId: string) => void;
}

function TeamColumn({ game, side, captions, isCompact, onTeamPress }: ScoreBlockProps & { side: Side }): ReactNode {
  const team = game[`${side}Team`];
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_NAMES;
  const caption = isCompact ? undefined : captions?.[side];
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  const content = (
    <>
      <Crest owner={team} size={isCompact ? 28 : 50} />
      <TeamName
        name={team.name}
        variant={isCompact || isNarrow ? 'caption' : 'body'}
        numberOfLines={isCompact ? 1 : 2}
        {...textProps}
      />
      {caption !== undefined && (
        <Text variant="caption" color="secondary" numberOfLines={1} {...textProps}>
          {caption}
        </Text>
      )}
    </>
  );
  if (!onTeamPress) return <View style={styles.team}>{content}</View>;
  return (
    <Touchable
      role="link"
      aria-label={[team.name, caption].filter(Boolean).join(', ')}
      onPress={() => onTeamPress(team.id)}
      style={styles.team}
    >
      {content}
    </Touchable>
  );
}

function Score({ game, side, isCompact }: ScoreBlockProps & { side: Side }): ReactNode {
  if (!hasScore(game)) return null;
  const isLong = Math.max(String(game.homeScore).length, String(game.awayScore).length) > 2;
  return (
    <Text
      variant={isCompact || isLong ? 'largeTitle' : 'score'}
      color={hasLost(game, side) ? 'tertiary' : 'primary'}
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.score}
    >
      {game[`${side}Score`]}
    </Text>
  );
}

/** Both teams mirrored around the score and status. A game that has not started shows its time and no score. */
export function ScoreBlock(props: ScoreBlockProps): ReactNode {
  const { game, isCompact, status = <GameStatus game={game} /> } = props;
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  return (
    <View role="group" aria-label={formatMatchup(game)} style={[styles.block, isCompact && styles.compactBlock]}>
      <TeamColumn {...props} side={leftSide} />
      <View style={[layout.tightRow, isCompact ? styles.compactMiddle : styles.middle]}>
        <Score {...props} side={leftSide} />
        <View style={[layout.center, styles.status]}>{status}</View>
        <Score {...props} side={rightSide} />
      </View>
      <TeamColumn {...props} side={rightSide} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tight, padding: SPACING.inner },
  compactBlock: { paddingVertical: SPACING.tight },
  team: { flex: 1, alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET },
  middle: { minHeight: 60 },
  compactMiddle: { minHeight: TOUCH_TARGET },
  score: { minWidth: 36 },
  status: { minWidth: 60, maxWidth: 96 },
});
