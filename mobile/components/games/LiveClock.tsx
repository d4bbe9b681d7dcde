import type { ReactNode } from 'react';
import { formatClock, type GameClock } from '@homestand/domain/events/gameClock';
import { Text } from '@/components/ui/Text';
import { createTextStyle, FONTS, type ColorRole } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useServerTime } from '@/store/serverTime';

// Shorter than a second, so that timer drift never skips one.
const TICK_INTERVAL_MS = 500;

interface LiveClockProps {
  clock: GameClock;
  fontSize?: number;
  color?: ColorRole;
  allowFontScaling?: boolean;
}

/** Owns its timer, so a tick renders nothing else. Shows nothing for a clock that was left running. */
export function LiveClock({ clock, fontSize = 16, color = 'red', allowFontScaling }: LiveClockProps): ReactNode {
  const nowMs = useNowMs(clock.runningSince === null ? undefined : TICK_INTERVAL_MS);
  const time = formatClock(clock, nowMs + useServerTime((state) => state.offsetMs));
  if (time === null) return null;
  return (
    <Text
      role="timer"
      color={color}
      align="center"
      allowFontScaling={allowFontScaling}
      style={[createTextStyle(fontSize, FONTS.clock), { fontVariant: ['tabular-nums'] }]}
    >
      {time}
    </Text>
  );
}
