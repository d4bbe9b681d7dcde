import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '@/contexts/platform';
import { useAccountSheet } from '@/store/accountSheet';

/** Calls onScreenshot while the calling screen is the one on display. */
export function useScreenshotListener(isEnabled: boolean, onScreenshot: () => void): void {
  const { addScreenshotListener } = usePlatform();
  const isAccountSheetOpen = useAccountSheet((state) => state.isOpen);
  const isListening = useIsFocused() && isEnabled && !isAccountSheetOpen;
  const handleScreenshot = useEffectEvent(onScreenshot);
  useEffect(
    () => (isListening ? addScreenshotListener(() => handleScreenshot()) : undefined),
    [isListening, addScreenshotListener],
  );
}
