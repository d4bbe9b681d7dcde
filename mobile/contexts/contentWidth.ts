import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_WIDTHS, MIN_TWO_COLUMN_WIDTH } from '@/constants/theme';

export const MaxContentWidthContext = createContext<number>(MAX_WIDTHS.readable);

/** The width of the enclosing Screen's content, gutters included. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, use(MaxContentWidthContext));
}

/** How many cards fit side by side in the enclosing Screen. */
export function useColumnCount(): 1 | 2 {
  const { fontScale } = useWindowDimensions();
  return useContentWidth() / Math.max(fontScale, 1) >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
