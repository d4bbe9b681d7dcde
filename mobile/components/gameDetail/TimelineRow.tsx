import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntrantCrest, getSideEntrant } from '@homestand/domain/brackets/bracket';
import { joinPhrases } from '@homestand/domain/common/text';
import type { TimelineEntry, TimelineKind } from '@homestand/domain/events/timelineEntry';
import type { Game } from '@homestand/domain/games/game';
import { formatScorePair } from '@homestand/domain/results/resultLabels';
import { Crest } from '@/components/teams/Crest';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HAIRLINE, layout, SPACING, type ColorRole } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';

const YELLOW_CARD = '#facc15';
const RED_CARD = '#dc2626';

const SYMBOLS: Record<TimelineKind, { name: IconName; color?: ColorRole } | { cardColors: string[] } | null> = {
  goal: { name: 'football' },
  penaltyGoal: { name: 'football' },
  ownGoal: { name: 'football', color: 'red' },
  yellowCard: { cardColors: [YELLOW_CARD] },
  secondYellowCard: { cardColors: [YELLOW_CARD, RED_CARD] },
  redCard: { cardColors: [RED_CARD] },
  substitution: { name: 'swap-vertical', color: 'green' },
  shootoutScored: { name: 'checkmark-circle', color: 'green' },
  shootoutMissed: { name: 'close-circle', color: 'red' },
  score: null,
  foul: { name: 'hand-left-outline', color: 'orange' },
  play: null,
  periodEnd: null,
  ending: { name: 'trophy-outline', color: 'gold' },
};

export function KindSymbol({ kind }: { kind: TimelineKind }): ReactNode {
  const styles = useStyles();
  const symbol = SYMBOLS[kind];
  if (symbol === null) return null;
  if ('name' in symbol) return <Icon {...symbol} size={16} />;
  return symbol.cardColors.map((color) => <View key={color} style={[styles.card, { backgroundColor: color }]} />);
}

interface TimelineRowProps {
  game: Game;
  entry: TimelineEntry;
  /** A button at the right. */
  control?: ReactNode;
}

export function TimelineRow({ game, entry, control }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { timeLabel, title, detail, isKeyEvent } = entry;
  const team = entry.side && getEntrantCrest(getSideEntrant(game, entry.side));
  const score = entry.score && formatScorePair(entry.score, game.sport);
  if (entry.kind === 'periodEnd') {
    return (
      <Text variant="bodyStrong" color="secondary" align="center" style={styles.divider}>
        {[title, detail, score].filter(Boolean).join('  ·  ')}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={joinPhrases([timeLabel, title, detail, team?.name, score])}
        style={[layout.row, styles.content]}
      >
        {timeLabel !== null && (
          <Text variant="bodyStrong" color="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.time}>
            {timeLabel}
          </Text>
        )}
        {team && <Crest owner={team} size={24} />}
        <View style={layout.fill}>
          <View style={layout.tightRow}>
            <KindSymbol kind={entry.kind} />
            <Text variant={isKeyEvent ? 'bodyStrong' : 'body'} style={layout.shrink}>
              {title}
            </Text>
          </View>
          {detail !== null && (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {score !== null && (
          <Text variant={isKeyEvent ? 'rowStrong' : 'body'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {score}
          </Text>
        )}
      </View>
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, minHeight: 48, paddingVertical: 6, paddingHorizontal: SPACING.gutter },
  divider: { padding: SPACING.inner },
  control: { marginLeft: -SPACING.inner },
  time: { minWidth: 32 },
  card: { width: 11, height: 15, borderRadius: 2, borderWidth: HAIRLINE, borderColor: colors.outline },
}));
