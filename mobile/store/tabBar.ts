import { create } from 'zustand';
import { useCountedCondition } from '@/hooks/useConditionCount';

const useTabBarStore = create(() => ({ hideRequestCount: 0, pendingTabName: null as string | null }));

function changeHideRequestCount(delta: number): void {
  useTabBarStore.setState(({ hideRequestCount }) => ({ hideRequestCount: hideRequestCount + delta }));
}

export function useHiddenTabBar(isHidden: boolean): void {
  useCountedCondition(isHidden, changeHideRequestCount);
}

export function useIsTabBarHidden(): boolean {
  return useTabBarStore(({ hideRequestCount }) => hideRequestCount > 0);
}

export function setPendingTabName(pendingTabName: string | null): void {
  useTabBarStore.setState({ pendingTabName });
}

/** A pressed tab that is on screen, but that the router has not focused yet. */
export function usePendingTabName(): string | null {
  return useTabBarStore(({ pendingTabName }) => pendingTabName);
}
