import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import type { Side } from '@homestand/domain/common/sides';
import { joinPhrases } from '@homestand/domain/common/text';
import { hasScore, type Game } from '@homestand/domain/games/game';
import {
  formatMatchup,
  formatSideScore,
  getResultNote,
  getStatusLabel,
  hasLost,
} from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { FollowMark } from '@/components/following/FollowMark';
import { TeamRecord } from '@/components/standings/TeamRecords';
import { TeamName } from '@/components/teams/TeamName';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock, SkeletonGrid } from '@/components/ui/Skeleton';
import { Card, TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { VideoBadge } from '@/components/videos/VideoBadge';
import { HAIRLINE, layout, RADII, SPACING } from '@/constants/theme';
import { useFontScale, useIsLargeText, useNameLineCount } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { openGame } from '@/services/navigation';
import { GameStatus } from './GameStatus';
import { VenueLine } from './VenueLine';

const STATUS_WIDTH = 76;

function SideRow({ game, side }: { game: Game; side: Side }): ReactNode {
  const styles = useStyles();
  const nameLineCount = useNameLineCount();
  const entrant = getSideEntrant(game, side);
  const { team, player } = entrant;
  const color = hasLost(game, side) || game.status === 'cancelled' ? 'tertiary' : 'primary';
  return (
    <View style={[layout.row, styles.side]}>
      <EntrantMark entrant={entrant} size={player ? 32 : 24} />
      <View style={layout.fill}>
        {player && (
          <Text color={color} numberOfLines={nameLineCount}>
            {player.name}
          </Text>
        )}
        <View style={layout.tightRow}>
          {player ? (
            <TeamName name={team.name} variant="caption" color="tertiary" numberOfLines={1} />
          ) : (
            <TeamName name={team.name} color={color} numberOfLines={nameLineCount} />
          )}
          <FollowMark teamId={team.id} />
        </View>
      </View>
      {game.status === 'scheduled' && <TeamRecord entrant={entrant} divisionId={game.divisionId} />}
      {hasScore(game) && (
        <Text variant="title" color={color} align="right">
          {formatSideScore(game, side)}
        </Text>
      )}
      <View style={styles.winnerMark}>{game.outcome === side && <Icon name="caret-back" size={12} />}</View>
    </View>
  );
}

/** What a screen reader says for a game's card. */
export function useGameLabel(game: Game): string {
  const start = useStartLabels(game);
  const status =
    game.status === 'scheduled' ? [start?.date, start?.time, start?.zone] : [getStatusLabel(game), getResultNote(game)];
  if (game.status === 'live') status.push(game.liveStatus?.periodLabel, game.liveStatus?.detail);
  return joinPhrases([
    formatMatchup(game),
    ...status,
    game.venue?.name,
    game.venue?.note,
    game.videoIds.length > 0 && 'has video',
  ]);
}

interface GameCardProps {
  game: Game;
  /** A line above the teams, such as the division or the league. */
  caption?: string;
  /** Default: opens the game. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The stacked card of every sport. Memoised, so a score change renders one card. */
export const GameCard = memo(function GameCard({ game, caption, onPress, style }: GameCardProps): ReactNode {
  const styles = useStyles();
  const label = useGameLabel(game);
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const hasVideo = game.videoIds.length > 0;
  return (
    <TouchableCard summary={label} onPress={onPress ?? (() => openGame(game.id))} style={[styles.card, style]}>
      {Boolean(caption) && (
        <Text variant="label" color="tertiary" numberOfLines={1}>
          {caption}
        </Text>
      )}
      <View style={styles.body}>
        <View style={[layout.fill, layout.tightStack]}>
          {getSportRules(game.sport).sideOrder.map((side) => (
            <SideRow key={side} game={game} side={side} />
          ))}
        </View>
        {!isLargeText && (
          <View style={[layout.center, styles.status, { width: STATUS_WIDTH * fontScale }]}>
            <GameStatus game={game} />
          </View>
        )}
      </View>
      {isLargeText && <GameStatus game={game} style={[layout.row, styles.statusLine]} />}
      {(game.venue !== null || hasVideo) && (
        <View style={styles.footer}>
          <View style={layout.fill}>{game.venue && <VenueLine venue={game.venue} />}</View>
          {hasVideo && <VideoBadge />}
        </View>
      )}
    </TouchableCard>
  );
});

export function GameCardSkeletons({ count = 5 }: { count?: number }): ReactNode {
  return (
    <SkeletonGrid rowCount={count}>
      <Card style={layout.row}>
        <View style={[layout.fill, layout.stack]}>
          {[140, 110].map((width) => (
            <View key={width} style={layout.row}>
              <SkeletonBlock width={24} height={24} radius={RADII.full} />
              <SkeletonBlock width={width} />
            </View>
          ))}
          <SkeletonBlock width={170} height={8} />
        </View>
        <SkeletonBlock width={52} height={28} />
      </Card>
    </SkeletonGrid>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 6, paddingVertical: 10 },
  body: { flexDirection: 'row' },
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.inner, paddingRight: SPACING.tight },
  side: { minHeight: 28 },
  winnerMark: { width: 12, marginLeft: -SPACING.tight, marginRight: -2 },
  statusLine: { flexWrap: 'wrap', rowGap: 0 },
  status: {
    marginRight: -SPACING.inner,
    paddingLeft: SPACING.tight,
    borderLeftWidth: HAIRLINE,
    borderColor: colors.separator,
  },
}));
