import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HAIRLINE, layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useStartLabels } from '@/hooks/useStartLabels';

interface OverlapWarningProps {
  /** The first of the overlapping games. */
  game: Game;
  moreCount: number;
  /** The card that the warning extends. */
  children: ReactNode;
}

export function OverlapWarning({ game, moreCount, children }: OverlapWarningProps): ReactNode {
  const styles = useStyles();
  const start = useStartLabels(game);
  const words = [
    'Overlaps',
    formatMatchup(game),
    'at',
    start?.time,
    start?.zone,
    moreCount > 0 && `and ${moreCount} more`,
  ];
  return (
    <View style={styles.card}>
      {children}
      <View style={[layout.row, styles.warning]}>
        <Icon name="warning" size={16} color="orange" />
        <Text color="orange" style={layout.fill}>
          {words.filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexGrow: 1, borderRadius: RADII.card, backgroundColor: colors.card },
  warning: {
    gap: SPACING.gutter,
    paddingHorizontal: 16,
    paddingVertical: SPACING.inner,
    borderTopWidth: HAIRLINE,
    borderColor: colors.separator,
  },
}));
