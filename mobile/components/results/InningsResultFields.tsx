import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import { setDraftPeriods } from '@homestand/domain/results/resultDraft';
import { fillScorelessInnings } from '@homestand/domain/sports/innings/results';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { PairField } from './PairField';
import { PeriodFields } from './PeriodFields';
import { PlayerLineFields } from './PlayerLineFields';

export function InningsResultFields(props: ResultFieldsProps): ReactNode {
  const { storedResult, draft, onChange, fieldErrors } = props;
  const filledScores = fillScorelessInnings(draft.periodScores, storedResult.settings);
  const hasBlanks = filledScores.some((pair, index) =>
    pair.some((runs, sideIndex) => runs !== (draft.periodScores[index]?.[sideIndex] ?? null)),
  );
  return (
    <>
      <PeriodFields {...props} unplayedMark="X">
        <Text variant="caption" color="tertiary">
          Leave blank what was not played. A blank last half-inning shows as X.
        </Text>
        {hasBlanks && (
          <Button
            variant="outlined"
            label="Fill blank innings with 0"
            onPress={() => onChange(setDraftPeriods(draft, filledScores, storedResult))}
          />
        )}
        <View style={layout.tightStack}>
          {(['hits', 'errors'] as const).map((key) => (
            <PairField
              key={key}
              game={storedResult.game}
              label={capitalizeText(key)}
              path={`resultDetails.${key}`}
              fieldErrors={fieldErrors}
              value={draft[key]}
              onChange={(counts) => onChange({ ...draft, [key]: counts })}
            />
          ))}
        </View>
      </PeriodFields>
      <PlayerLineFields {...props} />
    </>
  );
}
