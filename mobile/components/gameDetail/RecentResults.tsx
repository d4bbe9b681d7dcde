import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasScore } from '@homestand/domain/games/game';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { PastResult } from '@homestand/domain/games/pastResults';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FORM_LENGTH } from '@homestand/domain/standings/form';
import { FORM_STYLES } from '@/components/standings/FormBadges';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { openGame } from '@/services/navigation';

function ResultCell({ gameId, opponent, isHome, result, scoreText: score }: PastResult): ReactNode {
  const { letter, color } = FORM_STYLES[result];

  return (
    <Touchable
      summary={`${score} ${isHome ? 'home' : 'away'} ${result} against ${opponent.name}`}
      onPress={() => openGame(gameId)}
      style={styles.cell}
    >
      <Crest owner={opponent} size={28} />
      <View style={[styles.score, { backgroundColor: useColors()[color] }]}>
        <Text variant="captionStrong" color="page" align="center" maxFontSizeMultiplier={1.2}>
          {`${letter} ${score}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** Each team's last results before this game, newest on the right like its form badges. */
export function RecentResults({ game }: { game: GameDetail }): ReactNode {
  const sides = getSportRules(game.sport).sideOrder.filter((side) => game.recentResults[side].length > 0);
  if (sides.length === 0) return null;
  return (
    <Section title={hasScore(game) ? 'Form coming in' : 'Form'} detail="Newest on the right">
      <Panel>
        <SeparatedRows>
          {sides.map((side) => (
            <View key={side} style={styles.team}>
              <TeamName name={getSideName(game, side)} variant="bodyStrong" />
              <View style={styles.cells}>
                {game.recentResults[side].map((result) => <ResultCell key={result.gameId} {...result} />).reverse()}
              </View>
            </View>
          ))}
        </SeparatedRows>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  team: { gap: SPACING.inner, padding: SPACING.gutter },
  cells: { flexDirection: 'row', marginHorizontal: -2 },
  cell: { width: `${100 / FORM_LENGTH}%`, alignItems: 'center', gap: SPACING.tight, paddingHorizontal: 2 },
  score: { alignSelf: 'stretch', paddingVertical: 2, borderRadius: RADII.badge },
});
