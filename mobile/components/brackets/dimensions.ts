import { SPACING } from '@/constants/theme';
import { useFontScale } from '@/contexts/fontScale';

export const CONNECTOR_WIDTH = 20;
const CARD_HEIGHT = 124;

/** A card with the gap around it. It is the same for every card, so lists and connectors need no measuring. */
export function useCellHeight(): number {
  return Math.round(CARD_HEIGHT * useFontScale()) + SPACING.gutter;
}
