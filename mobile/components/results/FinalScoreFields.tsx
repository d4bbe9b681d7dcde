import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Input } from '@/components/forms/Input';
import { Crest } from '@/components/teams/Crest';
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
  const { terms, results } = getSportRules(game.sport);
  return (
    <View style={layout.stack}>
      <MirroredRow
        sport={game.sport}
        renderSide={(side) => (
          <View style={styles.team}>
            <Crest owner={game[`${side}Team`]} size={40} />
            <Text align="center">{game[`${side}Team`].name}</Text>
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
            label={`Final score, ${game[`${side}Team`].name}`}
            inputMode={results.hasHalfPoints ? 'decimal' : 'numeric'}
            maxLength={4}
            selectTextOnFocus
            placeholder="–"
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
