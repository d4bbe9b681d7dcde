import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, refreshed every intervalMs and on return from the background, where timers stop. */
export function useNowMs(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}
