import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PeriodRules } from '@homestand/domain/events/timedPeriods';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { PadButton, PadRow } from './PadButton';
import type { PanelProps } from './SportConsole';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface ClockControlsProps extends PanelProps {
  periods: PeriodRules;
  /** Another key while a period is in play. */
  playControl?: ReactNode;
  /** Another button between periods. */
  breakControl?: ReactNode;
}

/** Starts, pauses, corrects and ends the periods of a timed sport. */
export function ClockControls({ scoring, periods, playControl, breakControl }: ClockControlsProps): ReactNode {
  const { state, context, startEvent, composeEvent } = scoring;
  const isRunning = Boolean(state.clock?.runningSince);
  // Each key is replaced by its opposite, so the second tap of a double tap on End would start the next period.
  const phase = [state.period, state.isPeriodOver, isRunning].join();
  const pointerEvents = useDebouncedValue(phase, DOUBLE_TAP_INTERVAL_MS) === phase ? 'auto' : 'none';
  // Abbreviations such as Q1 and OT keep their capitals.
  const getPeriodName = (period: number): string =>
    periods.getLabel(period, context.settings).replace(/^[A-Z][a-z]/, (start) => start.toLowerCase());
  if (scoring.game.status === 'final') return breakControl;
  if (state.period === 0 || state.isPeriodOver) {
    const period = state.period + 1;
    const canStart = periods.getStartProblem(period, state, context) === null;
    if (!canStart && !breakControl) return null;
    return (
      <View style={[layout.row, { pointerEvents }]}>
        {canStart && (
          <Button
            icon="play"
            label={`Start ${getPeriodName(period)}`}
            onPress={() => startEvent({ type: 'clockStart', period, elapsedMs: 0 })}
            style={layout.fill}
          />
        )}
        {Boolean(breakControl) && <View style={!canStart && layout.fill}>{breakControl}</View>}
      </View>
    );
  }
  return (
    <View style={{ pointerEvents }}>
      <PadRow>
        <PadButton
          isControl
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? 'Pause' : 'Resume'}
          onPress={() => startEvent({ type: isRunning ? 'clockPause' : 'clockStart' })}
        />
        <PadButton isControl icon="time-outline" label="Set clock" onPress={() => composeEvent({ type: 'clockSet' })} />
        {playControl}
        <PadButton
          isControl
          icon="stop"
          label="End"
          aria-label={`End ${getPeriodName(state.period)}`}
          onPress={() => startEvent({ type: 'periodEnd' })}
        />
      </PadRow>
    </View>
  );
}
