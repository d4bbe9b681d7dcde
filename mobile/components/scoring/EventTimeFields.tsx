import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createClockInput, parseClockInput, type ClockInput } from '@homestand/domain/events/clockInput';
import type { PeriodRules } from '@homestand/domain/events/timedPeriods';
import { CountInput } from '@/components/forms/CountInput';
import { FieldError } from '@/components/forms/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { ChoiceGroup, type DraftFieldProps } from './DraftChoices';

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

  function renderInput(field: keyof ClockInput, label: string, maxLength: number): ReactNode {
    return (
      <View style={styles.input}>
        <CountInput
          label={label}
          placeholder={label.slice(0, 3).toLowerCase()}
          maxLength={maxLength}
          isInvalid={error !== undefined}
          value={input[field]}
          onChange={(value) => changeTime(period, { ...input, [field]: value })}
        />
      </View>
    );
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
      <ListRow
        title="Time on the clock"
        control={
          <View style={layout.tightRow}>
            {renderInput('minutes', 'Minutes', 3)}
            <Text variant="title">:</Text>
            {renderInput('seconds', 'Seconds', 2)}
          </View>
        }
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ input: { width: 60 } });
