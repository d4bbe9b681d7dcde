import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '@homestand/domain/common/sides';
import { joinPhrases } from '@homestand/domain/common/text';
import type { Player } from '@homestand/domain/teams/team';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import type { Scoring } from '@/hooks/useScoring';
import type { PanelProps } from './SportConsole';

function getPlayerNote({ sportConsole, state, log }: Scoring, playerId: string): string | null {
  if (log.suspendedPlayerIds.includes(playerId)) return 'Suspended';
  return sportConsole.getPlayerNote?.(state, playerId) ?? null;
}

const PlayerTile = memoizePressable(function PlayerTile({
  player,
  note,
  onPress,
}: {
  player: Player;
  note: string | null;
  onPress: () => void;
}): ReactNode {
  const label = joinPhrases([player.name, player.number !== null && `number ${player.number}`, note]);
  const style = [layout.row, styles.tile, useIsLargeText() && styles.fullRowTile];
  return (
    <TouchableCard summary={label} onPress={onPress} style={style}>
      {player.number !== null && (
        <Text variant="title" align="center" style={styles.number}>
          {player.number}
        </Text>
      )}
      <View style={layout.fill}>
        <Text numberOfLines={2}>{player.name}</Text>
        {note !== null && (
          <Text variant="captionStrong" color="orange">
            {note}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
});

export interface RosterTilesProps extends PanelProps {
  side: Side;
  /** The player that the event already names in another field. */
  excludedPlayerId?: string | null;
  onPick: (playerId: string) => void;
}

export const RosterTiles = memo(function RosterTiles({
  scoring,
  side,
  excludedPlayerId,
  onPick,
}: RosterTilesProps): ReactNode {
  const { unassignedPlayers } = scoring;
  const roster = scoring.listRoster(side);

  function renderTiles(players: Player[]): ReactNode {
    return (
      players.length > 0 && (
        <View style={styles.grid}>
          {players
            .filter(({ id }) => id !== excludedPlayerId)
            .map((player) => (
              <PlayerTile
                key={player.id}
                player={player}
                note={getPlayerNote(scoring, player.id)}
                onPress={() => onPick(player.id)}
              />
            ))}
        </View>
      )
    );
  }

  return (
    <>
      {roster.length + unassignedPlayers.length === 0 && <Text color="secondary">Nobody is on this roster yet.</Text>}
      {renderTiles(roster)}
      {unassignedPlayers.length > 0 && (
        <Text variant="label" color="secondary">
          Not on a team yet
        </Text>
      )}
      {renderTiles(unassignedPlayers)}
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.inner },
  tile: { width: '49%', minHeight: 52, paddingVertical: SPACING.tight, paddingHorizontal: SPACING.inner },
  fullRowTile: { width: '100%' },
  number: { minWidth: 24 },
});
