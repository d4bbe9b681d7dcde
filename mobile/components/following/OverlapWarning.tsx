import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';

/** Names the first of the games that overlap the card above it, and counts the rest. */
export function OverlapWarning({ game, moreCount }: { game: Game; moreCount: number }): ReactNode {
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
    <View style={[layout.row, layout.gutter]}>
      <Icon name="warning" size={16} color="orange" />
      <Text color="orange" style={layout.fill}>
        {words.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}
