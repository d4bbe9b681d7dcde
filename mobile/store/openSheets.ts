import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** In stacking order, topmost last. */
const useOpenSheets = create(() => ({ sheetIds: [] as string[] }));

/** Registers a sheet while isOpen, and returns whether another sheet covers it. */
export function useSheetStacking(isOpen: boolean): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);
  return { isCovered: useOpenSheets(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId)) };
}

export function useHasOpenSheet(): boolean {
  return useOpenSheets(({ sheetIds }) => sheetIds.length > 0);
}
