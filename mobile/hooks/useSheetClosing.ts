import { createContext, use, useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useConditionCount, useCountedCondition, type CountChanger } from './useConditionCount';
import { confirmDiscard } from './useDiscardGuard';

export const GuardCountContext = createContext<CountChanger>(() => undefined);

/** With hasUnsavedChanges, the enclosing sheet ignores swipes and backdrop taps, and its Close button asks first. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  useCountedCondition(hasUnsavedChanges, use(GuardCountContext));
}

interface SheetClosing {
  isGuarded: boolean;
  /** Asks first while isGuarded. Android's Back button calls it too. */
  requestClose: () => void;
  /** The value for GuardCountContext. */
  changeGuardCount: CountChanger;
}

export function useSheetClosing(isOpen: boolean, onClose: () => void): SheetClosing {
  const [guardCount, changeGuardCount] = useConditionCount();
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

  return { isGuarded, requestClose, changeGuardCount };
}
