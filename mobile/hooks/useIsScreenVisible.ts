import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** False while the app is in the background or another screen is on top. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
