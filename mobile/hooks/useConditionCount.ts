import { useLayoutEffect, useReducer } from 'react';

export type CountChanger = (delta: number) => void;

/** A count that other components add to through useCountedCondition. */
export function useConditionCount(): [number, CountChanger] {
  return useReducer((count: number, delta: number) => count + delta, 0);
}

/** Adds one to a count while isCounted and the component is mounted. changeCount must keep its identity. */
export function useCountedCondition(isCounted: boolean, changeCount: CountChanger): void {
  useLayoutEffect(() => {
    if (!isCounted) return;
    changeCount(1);
    return () => changeCount(-1);
  }, [isCounted, changeCount]);
}
