import type { ReactNode } from 'react';
import { SIDES, type Side } from '@homestand/domain/common/sides';
import { isDraftLevel } from '@homestand/domain/results/resultDraft';
import { getSideIndex, sumPeriodScores } from '@homestand/domain/results/scores';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import { computeNightPoints } from '@homestand/domain/sports/bowling/night';
import { setDraftBowler } from '@homestand/domain/sports/bowling/nightDraft';
import { getStatFieldPath } from '@homestand/domain/statistics/validateStatLines';
import { Field } from '@/components/forms/Field';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useBowlers, type ResultFieldsProps } from '@/hooks/useResultForm';
import { BowlerRow } from './BowlerRow';
import { MirroredRow } from './MirroredRow';
import { PeriodFields } from './PeriodFields';

function TeamBowlers({
  side,
  bowlers,
  storedResult,
  draft,
  onChange,
  fieldErrors,
}: ResultFieldsProps & { side: Side; bowlers: Bowler[] }): ReactNode {
  const team = storedResult.game[`${side}Team`];
  // A stored line keeps its team after a transfer.
  const teamBowlers = bowlers.filter(
    (bowler) => (storedResult.statLines.find((line) => line.playerId === bowler.id) ?? bowler).teamId === team.id,
  );
  return (
    <Section title={team.name} detail="Optional">
      {teamBowlers.length === 0 && (
        <Text color="secondary">No bowlers on the roster yet. Enter the team pins below.</Text>
      )}
      <SeparatedRows>
        {teamBowlers.map((bowler) => {
          const lineIndex = draft.statLines.findIndex((line) => line.playerId === bowler.id);
          return (
            <BowlerRow
              key={bowler.id}
              bowler={bowler}
              settings={storedResult.settings}
              value={draft.statLines[lineIndex]?.stats ?? null}
              onChange={(stats) => onChange(setDraftBowler(draft, { side, playerId: bowler.id, stats }, storedResult))}
              getError={(statKey) => fieldErrors[getStatFieldPath(lineIndex, statKey)]}
            />
          );
        })}
      </SeparatedRows>
    </Section>
  );
}

function TiebreakField({ storedResult: { game }, draft, onChange, fieldErrors }: ResultFieldsProps): ReactNode {
  const label = 'Who won the tiebreak?';
  return (
    <Field label={label} error={fieldErrors['resultDetails.winner']}>
      <ChoiceGroup
        label={label}
        options={SIDES.map((side) => ({ value: side, label: game[`${side}Team`].name }))}
        value={draft.tiebreakWinner}
        onChange={(tiebreakWinner) => onChange({ ...draft, tiebreakWinner })}
      />
    </Field>
  );
}

export function BowlingResultFields(props: ResultFieldsProps): ReactNode {
  const { game, settings } = props.storedResult;
  const { periodScores } = props.draft;
  const totalRows = [
    { label: 'Total pins', path: 'periodTotal', totals: sumPeriodScores(periodScores) },
    { label: 'Points', totals: computeNightPoints(periodScores, settings) },
  ];
  return (
    <>
      <QueryBoundary query={useBowlers(game.id)}>
        {({ bowlers }) => SIDES.map((side) => <TeamBowlers key={side} {...props} side={side} bowlers={bowlers} />)}
      </QueryBoundary>
      <PeriodFields {...props} title={settings.handicapPercent > 0 ? 'Team pins with handicap' : 'Team pins'}>
        {periodScores.length > 0 &&
          totalRows.map(({ label, path, totals }) => (
            <MirroredRow
              key={label}
              sport={game.sport}
              label={label}
              path={path}
              renderSide={(side) => (
                <Text variant="title" align="center">
                  {totals[getSideIndex(side)]}
                </Text>
              )}
            />
          ))}
      </PeriodFields>
      {game.isKnockout && isDraftLevel(props.draft) && <TiebreakField {...props} />}
    </>
  );
}
