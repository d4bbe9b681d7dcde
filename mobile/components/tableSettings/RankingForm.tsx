import { useState, type ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { DEFAULT_MEDAL_ORDERING, MEDAL_ORDERING_NOTES } from '@homestand/domain/competitors/medals';
import type { League } from '@homestand/domain/leagues/league';
import { listAllowedTiebreakers } from '@homestand/domain/leagues/leagueRules';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getTiebreakerCriterion, hasOutcomePoints } from '@homestand/domain/standings/criteria';
import { getColumnLabel, getCriterionName } from '@homestand/domain/standings/labels';
import { MAX_OUTCOME_POINTS, type Tiebreaker } from '@homestand/domain/standings/standingsRules';
import { FieldError } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { OrderedList } from '@/components/forms/OrderedList';
import { StepperField } from '@/components/forms/StepperField';
import { getEntrantsTerm } from '@/components/leagueSetup/setupSteps';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useField } from '@/hooks/useField';
import { useLeagueRulesForm } from '@/hooks/useLeagueRulesForm';

const MEDAL_ORDERING_OPTIONS = [
  { value: 'medals', label: 'Gold first' },
  { value: 'points', label: '9-3-1 points' },
] as const;

export function RankingForm({ league }: { league: League }): ReactNode {
  const { sport } = league;
  const form = useLeagueRulesForm(league, 'standingsRules');
  const { value: tiebreakers, onChange, error } = useField(form.control, 'standingsRules.tiebreakers');
  const { value: medalOrdering = DEFAULT_MEDAL_ORDERING, onChange: setMedalOrdering } = useField(
    form.control,
    'standingsRules.medalOrdering',
  );
  const entrants = capitalizeText(getEntrantsTerm(getSportRules(sport)));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getLabel = (tiebreaker: Tiebreaker): string =>
    capitalizeText(getCriterionName(sport, getTiebreakerCriterion(sport, tiebreaker)));
  const unusedTiebreakers = listAllowedTiebreakers(sport).filter((tiebreaker) => !tiebreakers.includes(tiebreaker));
  const primaryName = getColumnLabel(sport, getSportRules(sport).standings.primaryCriterion).name;

  return (
    <FormBody form={form} submitLabel="Save rules">
      {hasOutcomePoints(sport) && (
        <Section title="Points">
          <SeparatedRows>
            {(['Win', 'Draw', 'Loss'] as const).map((outcome) => (
              <StepperField
                key={outcome}
                control={form.control}
                name={`standingsRules.pointsFor${outcome}`}
                label={outcome}
                minimum={0}
                maximum={MAX_OUTCOME_POINTS}
              />
            ))}
          </SeparatedRows>
        </Section>
      )}
      {getSportRules(sport).hasCompetitors && (
        <Section title="Medal table">
          <PillSwitch
            label="Medal table order"
            options={MEDAL_ORDERING_OPTIONS}
            value={medalOrdering}
            onChange={setMedalOrdering}
          />
          <Text color="secondary">{MEDAL_ORDERING_NOTES[medalOrdering]}</Text>
        </Section>
      )}
      <Section title="Tiebreakers">
        <Text color="secondary">
          {entrants} level on {primaryName} are separated in this order. {entrants} level on everything share a
          position.
        </Text>
        <OrderedList values={tiebreakers} getLabel={getLabel} onChange={onChange} isRemovable />
        <FieldError message={error} />
        {unusedTiebreakers.length > 0 && (
          <Button variant="outlined" icon="add" label="Add a tiebreaker" onPress={() => setIsPickerOpen(true)} />
        )}
      </Section>
      <OptionSheet<Tiebreaker | null>
        label="Add a tiebreaker"
        options={unusedTiebreakers.map((value) => ({ value, label: getLabel(value) }))}
        value={null}
        onChange={(tiebreaker) => tiebreaker && onChange([...tiebreakers, tiebreaker])}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormBody>
  );
}
