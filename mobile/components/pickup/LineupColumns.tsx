import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import type { Lineups } from '@homestand/domain/pickup/buildTeams';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';

interface LineupColumnsProps {
  group: PickupGroup;
  game: Game;
  lineups: Lineups;
  renderPlayer: (player: GroupPlayer, side: Side) => ReactNode;
}

/** The two sides beside each other, each under its colour. */
export function LineupColumns({ group, game, lineups, renderPlayer }: LineupColumnsProps): ReactNode {
  return (
    <View style={styles.columns}>
      {getSportRules(game.sport).sideOrder.map((side) => {
        const { name, color } = game[`${side}Team`];
        return (
          <Card key={side} role="group" aria-label={`${name} line-up`} style={styles.column}>
            <View style={[layout.row, styles.heading, { backgroundColor: color }]}>
              <Text variant="rowStrong" color="white" numberOfLines={1} style={layout.fill}>
                {name}
              </Text>
              <Text variant="row" color="white">
                {lineups[side].length}
              </Text>
            </View>
            <SeparatedRows style={styles.rows}>
              {group.players
                .filter(({ id }) => lineups[side].includes(id))
                .map((player) => (
                  <View key={player.id} style={styles.row}>
                    {renderPlayer(player, side)}
                  </View>
                ))}
            </SeparatedRows>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.inner },
  column: { flex: 1, padding: 0, overflow: 'hidden' },
  heading: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.inner },
  rows: { minHeight: TOUCH_TARGET },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 36, paddingLeft: SPACING.gutter },
});
