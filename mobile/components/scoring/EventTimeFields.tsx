import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createClockInput, parseClockInput, type ClockInput } from '@homestand/domain/events/clockInput';
import type { PeriodRules } from '@homestand/domain/events/timedPeriods';
import { ClockField } from '@/components/forms/ClockField';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { layout } from '@/constants/theme';
import type { DraftFieldProps } from './DraftChoices';

interface EventTimeFieldsProps extends DraftFieldProps {
  periods: PeriodRules;
  canChangePeriod: boolean;
  error: string | undefined;
  /** Called with null when the fields hold a valid time. */
  onProblemChange: (problem: string | null) => void;
}

/** An event's period, and its time as the clock displays it. */
export function EventTimeFields(props: EventTimeFieldsProps): ReactNode {
  const { scoring, draft, periods, canChangePeriod, error } = props;
  const { settings } = scoring.context;
  const period = draft.period ?? 1;
  const periodCount = Math.max(scoring.state.period, scoring.game.status === 'final' ? settings.periodCount : 1);
  const [input, setInput] = useState(() => createClockInput(periods.getTiming(period, settings), draft.elapsedMs));

  function changeTime(newPeriod: number, newInput: ClockInput): void {
    const { elapsedMs, problem } = parseClockInput(periods.getTiming(newPeriod, settings), newInput);
    setInput(newInput);
    props.onProblemChange(problem);
    props.onChange({ ...draft, period: newPeriod, elapsedMs, minute: null, addedMinute: null });
  }

  return (
    <View style={layout.tightStack}>
      {canChangePeriod && periodCount > 1 && (
        <ChoiceGroup
          label="Period"
          options={Array.from({ length: periodCount }, (_value, index) => ({
            value: index + 1,
            label: periods.getLabel(index + 1, settings),
          }))}
          value={draft.period ?? 0}
          onChange={(newPeriod) => changeTime(newPeriod, input)}
        />
      )}
      <ClockField
        title="Time on the clock"
        error={error}
        value={input}
        onChange={(newInput) => changeTime(period, newInput)}
      />
    </View>
  );
}
