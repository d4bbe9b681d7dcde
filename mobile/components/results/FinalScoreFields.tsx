import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { Input } from '@/components/forms/Input';
import { Text } from '@/components/ui/Text';
import { FONTS, layout, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { MirroredRow } from './MirroredRow';

export function FinalScoreFields({
  storedResult: { game },
  draft,
  onChange,
  fieldErrors,
}: ResultFieldsProps): ReactNode {
  const { terms, results, isScoreless, hasCompetitors } = getSportRules(game.sport);
  if (isScoreless) return null;
  return (
    <View style={layout.stack}>
      <MirroredRow
        sport={game.sport}
        renderSide={(side) => (
          <View style={styles.team}>
            <EntrantMark entrant={getSideEntrant(game, side)} size={40} />
            <Text align="center">{getSideName(game, side)}</Text>
          </View>
        )}
      />
      <MirroredRow
        sport={game.sport}
        label={terms.scores}
        path="score"
        error={fieldErrors.homeScore ?? fieldErrors.awayScore}
        renderSide={(side) => (
          <Input
            label={`Final score, ${getSideName(game, side)}`}
            inputMode={results.hasHalfPoints ? 'decimal' : 'numeric'}
            maxLength={4}
            selectTextOnFocus
            placeholder={hasCompetitors ? '0' : '–'}
            value={draft.scoreTexts[side]}
            onChangeText={(text) =>
              onChange({ ...draft, scoreTexts: { ...draft.scoreTexts, [side]: text.replace(/[^\d.,]/g, '') } })
            }
            isInvalid={`${side}Score` in fieldErrors}
            style={styles.score}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: 'center', gap: SPACING.tight },
  score: {
    minHeight: 72,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: FONTS.bold,
    fontSize: TEXT_VARIANTS.score.fontSize,
  },
});
