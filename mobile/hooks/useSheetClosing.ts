import { createContext, use, useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { confirmDiscard } from './useDiscardGuard';

type GuardCountSetter = (update: (guardCount: number) => number) => void;

export const GuardCountContext = createContext<GuardCountSetter>(() => undefined);

/** With hasUnsavedChanges, the enclosing sheet ignores swipes and backdrop taps, and its Close button asks first. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setGuardCount = use(GuardCountContext);
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    setGuardCount((guardCount) => guardCount + 1);
    return () => setGuardCount((guardCount) => guardCount - 1);
  }, [hasUnsavedChanges, setGuardCount]);
}

interface SheetClosing {
  isGuarded: boolean;
  /** Asks first while isGuarded. Android's Back button calls it too. */
  requestClose: () => void;
  /** The value for GuardCountContext. */
  setGuardCount: GuardCountSetter;
}

export function useSheetClosing(isOpen: boolean, onClose: () => void): SheetClosing {
  const [guardCount, setGuardCount] = useState(0);
  const isGuarded = isOpen && guardCount > 0;

  const requestClose = useCallback(
    () => (isGuarded ? void confirmDiscard().then((isConfirmed) => isConfirmed && onClose()) : onClose()),
    [isGuarded, onClose],
  );

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, requestClose]);

  return { isGuarded, requestClose, setGuardCount };
}
