import type { ReactNode } from 'react';
import type { Player } from '@homestand/domain/teams/team';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { openPlayer } from '@/services/navigation';

export function PlayerRow({
  player,
  ...row
}: { player: Player } & Pick<ListRowProps, 'subtitle' | 'onPress'>): ReactNode {
  return (
    <ListRow
      leading={<Avatar person={player} size={44} />}
      title={player.name}
      trailing={
        player.number !== null && (
          <Text variant="rowStrong" color="secondary">
            #{player.number}
          </Text>
        )
      }
      onPress={() => openPlayer(player.id)}
      {...row}
    />
  );
}
