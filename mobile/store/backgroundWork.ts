import { create } from 'zustand';
import { useCountedCondition } from '@/hooks/useConditionCount';
import { runAfterPaint } from '@/services/runAfterPaint';

/** Covers a tap, from the touch to the frame that shows its result. */
export const PAUSE_DURATION_MS = 250;

const useBackgroundWork = create(() => ({ resumption: null as Promise<void> | null, taskCount: 0 }));

let resolveResumption: (() => void) | undefined;

/** Holds back responses and preloading for a moment. A render cannot yield, so one that started now would delay a tap. */
export function pauseBackgroundWork(): void {
  if (useBackgroundWork.getState().resumption) return;
  useBackgroundWork.setState({ resumption: new Promise((resolve) => (resolveResumption = resolve)) });
  // A tab whose mount outlasts the timer is drawn first.
  setTimeout(() => runAfterPaint(resumeBackgroundWork), PAUSE_DURATION_MS);
}

export function resumeBackgroundWork(): void {
  resolveResumption?.();
  useBackgroundWork.setState({ resumption: null });
}

/** Returns null unless background work is paused. */
export function getResumption(): Promise<void> | null {
  return useBackgroundWork.getState().resumption;
}

function changeTaskCount(delta: number): void {
  useBackgroundWork.setState(({ taskCount }) => ({ taskCount: taskCount + delta }));
}

/** Keeps useIsBackgroundIdle false while isRunning. */
export function useBackgroundTask(isRunning: boolean): void {
  useCountedCondition(isRunning, changeTaskCount);
}

export function useIsBackgroundIdle(): boolean {
  return useBackgroundWork(({ resumption, taskCount }) => resumption === null && taskCount === 0);
}
