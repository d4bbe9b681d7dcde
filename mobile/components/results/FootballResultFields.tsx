import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isDraftLevel, type ResultDraft } from '@homestand/domain/results/resultDraft';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { layout } from '@/constants/theme';
import type { ResultFieldsProps } from '@/hooks/useResultForm';
import { PairField } from './PairField';
import { PeriodResultFields } from './PeriodResultFields';

export function FootballResultFields(props: ResultFieldsProps): ReactNode {
  const {
    storedResult: { game, settings },
    draft,
    onChange,
    fieldErrors,
  } = props;

  function changePeriods(newDraft: ResultDraft): void {
    onChange({
      ...newDraft,
      hasExtraTime: newDraft.hasExtraTime || newDraft.periodScores.length > settings.periodCount,
    });
  }

  return (
    <>
      {game.isKnockout && (
        <View style={layout.tightStack}>
          {isDraftLevel(draft) && (
            <PairField
              game={game}
              label="Penalties"
              path="shootoutScore"
              fieldErrors={fieldErrors}
              value={draft.shootoutScore}
              onChange={(shootoutScore) => onChange({ ...draft, shootoutScore })}
            />
          )}
          <SwitchRow
            title="Extra time was played"
            value={draft.hasExtraTime}
            onChange={(hasExtraTime) => onChange({ ...draft, hasExtraTime })}
          />
        </View>
      )}
      <PeriodResultFields {...props} onChange={changePeriods} />
    </>
  );
}
