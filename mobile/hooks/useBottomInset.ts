import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';

/** Padding that lets the end of a list scroll clear of the tab bar. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACING.section;
}
