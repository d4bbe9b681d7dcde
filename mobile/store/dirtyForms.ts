import { useEffect } from 'react';
import { create } from 'zustand';

/** The number of mounted forms that hold unsaved input. */
export const useDirtyFormCount = create(() => 0);

export function useDirtyFormRegistration(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return;
    useDirtyFormCount.setState((count) => count + 1);
    return () => useDirtyFormCount.setState((count) => count - 1);
  }, [isDirty]);
}
