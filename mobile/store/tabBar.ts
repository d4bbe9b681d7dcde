import { useEffect } from 'react';
import { create } from 'zustand';

const useTabBarStore = create(() => ({ hideRequestCount: 0 }));

function changeHideRequestCount(delta: number): void {
  useTabBarStore.setState(({ hideRequestCount }) => ({ hideRequestCount: hideRequestCount + delta }));
}

export function useHiddenTabBar(isHidden: boolean): void {
  useEffect(() => {
    if (!isHidden) return;
    changeHideRequestCount(1);
    return () => changeHideRequestCount(-1);
  }, [isHidden]);
}

export function useIsTabBarHidden(): boolean {
  return useTabBarStore(({ hideRequestCount }) => hideRequestCount > 0);
}
