import { useEffect } from 'react';
import { create } from 'zustand';

/** Covers a tap, from the touch to the frame that shows its result. */
export const PAUSE_DURATION_MS = 250;

const useBackgroundWork = create(() => ({ resumption: null as Promise<void> | null, taskCount: 0 }));

/** Holds back responses and preloading for a moment. A render cannot yield, so one that started now would delay a tap. */
export function pauseBackgroundWork(): void {
  if (useBackgroundWork.getState().resumption) return;
  const resumption = new Promise((resolve) => setTimeout(resolve, PAUSE_DURATION_MS)).then(() =>
    useBackgroundWork.setState({ resumption: null }),
  );
  useBackgroundWork.setState({ resumption });
}

/** Returns null unless background work is paused. */
export function getResumption(): Promise<void> | null {
  return useBackgroundWork.getState().resumption;
}

/** Keeps useIsBackgroundIdle false while isRunning. */
export function useBackgroundTask(isRunning: boolean): void {
  useEffect(() => {
    if (!isRunning) return;
    useBackgroundWork.setState(({ taskCount }) => ({ taskCount: taskCount + 1 }));
    return () => useBackgroundWork.setState(({ taskCount }) => ({ taskCount: taskCount - 1 }));
  }, [isRunning]);
}

export function useIsBackgroundIdle(): boolean {
  return useBackgroundWork(({ resumption, taskCount }) => resumption === null && taskCount === 0);
}
