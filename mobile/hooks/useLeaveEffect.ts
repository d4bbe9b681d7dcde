import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls onLeave when another screen covers this one, or the app goes to the background. */
export function useLeaveEffect(onLeave: () => void): void {
  const handleLeave = useEffectEvent(onLeave);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) handleLeave();
  }, [isFocused]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleLeave();
    });
    return () => subscription.remove();
  }, []);
}
