import { useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';

export const CONNECTOR_WIDTH = 20;
const CARD_HEIGHT = 124;

/** A card with the gap around it. It is the same for every card, so lists and connectors need no measuring. */
export function useCellHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(CARD_HEIGHT * Math.min(Math.max(fontScale, 1), 2)) + SPACING.gutter;
}
