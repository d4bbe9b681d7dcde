import { createContext, use } from 'react';

/** "preloading" is a tab that was mounted ahead of its first visit and is waiting for its data. */
export type ScreenActivity = 'active' | 'preloading' | 'inactive';

export const ScreenActivityContext = createContext<ScreenActivity>('active');

/** Follows the screen's focus after a short delay. Outside a screen, as in a sheet, it is "active". */
export function useScreenActivity(): ScreenActivity {
  return use(ScreenActivityContext);
}
