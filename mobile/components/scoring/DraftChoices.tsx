import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { CountInput } from '@/components/forms/CountInput';
import { Stepper } from '@/components/forms/Stepper';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { applyOption, applySide, findOption, getEventForm } from './eventForms';
import type { EventCount, PanelProps } from './SportConsole';

const MAX_STEPPER_VALUE = 50;

export interface DraftFieldProps extends PanelProps {
  draft: EventDraft;
  onChange: (draft: EventDraft) => void;
}

export function OptionChoice({ scoring, draft, onChange }: DraftFieldProps): ReactNode {
  const form = getEventForm(scoring.sportConsole, draft);
  const { options } = form;
  if (!options) return null;

  function selectOption(label: string | undefined): void {
    const option = options?.find((candidate) => candidate.label === label);
    if (option) onChange(applyOption(form, draft, option));
  }

  return (
    <ChoiceGroup
      label={form.title}
      options={options.map(({ label }) => ({ label, value: label }))}
      value={findOption(form, draft)?.label}
      onChange={selectOption}
    />
  );
}

export function SideChoice({ scoring: { game }, draft, onChange }: DraftFieldProps): ReactNode {
  return (
    <PillSwitch
      label={game.homePlayer ? 'Competitor' : 'Team'}
      options={getSportRules(game.sport).sideOrder.map((side) => ({ value: side, label: getSideName(game, side) }))}
      value={draft.side}
      onChange={(side) => onChange(applySide(draft, side))}
    />
  );
}

export function CountRow({
  draft,
  onChange,
  count: { field, ...range },
}: DraftFieldProps & { count: EventCount }): ReactNode {
  const changeValue = (value: number | null): void =>
    onChange({ ...draft, [field]: value && Math.min(value, range.maximum) });
  const control =
    range.maximum > MAX_STEPPER_VALUE ? (
      <View style={styles.count}>
        <CountInput label={range.label} value={draft[field] ?? null} onChange={changeValue} />
      </View>
    ) : (
      <Stepper {...range} value={draft[field] ?? range.minimum} onChange={changeValue} />
    );
  return <ListRow title={range.label} control={control} />;
}

const styles = StyleSheet.create({
  count: { width: 72 },
});
