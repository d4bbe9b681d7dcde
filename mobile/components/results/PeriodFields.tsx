import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import { BLANK_PAIR, setDraftPeriods } from '@homestand/domain/results/resultDraft';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FieldError } from '@/components/forms/Field';
import { Crest } from '@/components/teams/Crest';
import { Section } from '@/components/ui/Section';
import { layout } from '@/constants/theme';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { MirroredRow } from './MirroredRow';
import { PairField } from './PairField';

interface PeriodFieldsProps extends ResultFieldsProps {
  title?: string;
  /** Shown in the home field of the last entered period while it is blank. */
  unplayedMark?: string;
  /** Further rows, below the periods. */
  children?: ReactNode;
}

/** A row per period. Overtime, extra innings and further sets appear when the scores so far call for them. */
export function PeriodFields({
  storedResult,
  draft,
  onChange,
  fieldErrors,
  title,
  unplayedMark,
  children,
}: PeriodFieldsProps): ReactNode {
  const { game, settings } = storedResult;
  const { terms, results } = getSportRules(game.sport);
  const enteredCount = draft.periodScores.length;
  const periodCount = results.getPeriodCount(draft.periodScores, { settings, isKnockout: game.isKnockout });
  const rows = Array.from(
    { length: Math.max(periodCount, enteredCount) },
    (_, index) => draft.periodScores[index] ?? BLANK_PAIR,
  );
  return (
    <Section title={title ?? capitalizeText(terms.periods)} detail="Optional">
      <FieldError message={fieldErrors.periodScores} />
      <View style={layout.tightStack}>
        <MirroredRow
          sport={game.sport}
          renderSide={(side) => (
            <View style={layout.center}>
              <Crest owner={game[`${side}Team`]} size={24} />
            </View>
          )}
        />
        {rows.map((score, periodIndex) => (
          <PairField
            key={periodIndex}
            game={game}
            label={results.getPeriodName(periodIndex, settings)}
            path={`periodScores.${periodIndex}`}
            fieldErrors={fieldErrors}
            placeholders={periodIndex === enteredCount - 1 ? { home: unplayedMark } : undefined}
            value={score}
            onChange={(newScore) =>
              onChange(
                setDraftPeriods(
                  draft,
                  rows.map((row, index) => (index === periodIndex ? newScore : row)),
                  storedResult,
                ),
              )
            }
          />
        ))}
      </View>
      {children}
    </Section>
  );
}
