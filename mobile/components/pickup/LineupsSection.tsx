import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import type { Lineups } from '@homestand/domain/pickup/buildTeams';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsOrganiser, useOwnPlayer } from '@/hooks/usePickup';
import { openGroupTask } from '@/services/pickup';
import { LineupColumns } from './LineupColumns';

export function LineupsSection({
  group,
  game,
  lineups,
}: {
  group: PickupGroup;
  game: Game;
  lineups: Lineups;
}): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const isOrganiser = useIsOrganiser(group);
  const hasLineups = lineups.home.length + lineups.away.length > 0;
  return (
    <Section title="Teams">
      {hasLineups ? (
        <LineupColumns
          group={group}
          game={game}
          lineups={lineups}
          renderPlayer={(player) => (
            <Text variant={player === ownPlayer ? 'bodyStrong' : 'body'} numberOfLines={2} style={styles.name}>
              {player.name}
            </Text>
          )}
        />
      ) : (
        <Text color="secondary">No teams yet. A result counts in the standings for the players on each team.</Text>
      )}
      {isOrganiser && (
        <View style={layout.row}>
          <Button
            variant="outlined"
            icon="shuffle"
            label={hasLineups ? 'Change teams' : 'Build teams'}
            onPress={() => openGroupTask(group.id, `teams/${game.id}`)}
            style={layout.fill}
          />
          {game.status === 'final' && (
            <Button
              variant="outlined"
              icon="cash-outline"
              label="Split the cost"
              onPress={() => openGroupTask(group.id, `charge?gameId=${game.id}`)}
              style={layout.fill}
            />
          )}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, paddingVertical: SPACING.tight, paddingRight: SPACING.inner } });
