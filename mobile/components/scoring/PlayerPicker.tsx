import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NewPlayer } from '@homestand/domain/api/rosters';
import type { Side } from '@homestand/domain/common/sides';
import { joinPhrases, normalizeSearchText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import { Button } from '@/components/ui/Button';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { SheetStepContext } from '@/components/ui/SheetOverlay';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import type { Scoring } from '@/hooks/useScoring';
import { NewPlayerForm } from './NewPlayerForm';
import type { PanelProps, PlayerPrompt } from './SportConsole';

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

interface PlayerPickerProps extends PanelProps {
  side: Side;
  prompt: PlayerPrompt;
  /** The player that the event already names in another field. */
  excludedPlayerId?: string | null;
  /** False while it stays mounted out of sight, which closes its form. */
  isActive?: boolean;
  onPick: (playerId: string | null) => void;
}

/** One team's roster as large tiles, with a form for a player who is missing from it. */
export function PlayerPicker({
  scoring,
  side,
  prompt,
  excludedPlayerId,
  isActive = true,
  onPick,
}: PlayerPickerProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding && !isActive) setIsAdding(false);
  const { unassignedPlayers } = scoring;
  const roster = scoring.listRoster(side);
  const candidates = [...roster, ...unassignedPlayers];
  const { terms } = getSportRules(scoring.game.sport);
  const startStep = use(SheetStepContext);

  function toggleForm(): void {
    startStep();
    setIsAdding(!isAdding);
  }

  async function pickNewPlayer(player: NewPlayer): Promise<void> {
    const existingPlayer = candidates.find(
      ({ name, number }) =>
        normalizeSearchText(name) === normalizeSearchText(player.name) && (player.number ?? number) === number,
    );
    onPick(existingPlayer?.id ?? (await scoring.addPlayer(side, player)));
    setIsAdding(false);
  }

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

  if (isAdding) return <NewPlayerForm onSubmit={pickNewPlayer} onCancel={toggleForm} />;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {prompt.skipLabel !== undefined && (
          <Button label={prompt.skipLabel} onPress={() => onPick(null)} style={layout.fill} />
        )}
        <Button
          variant="outlined"
          icon="person-add-outline"
          label={`Add ${terms.player}`}
          onPress={toggleForm}
          style={layout.fill}
        />
      </View>
      {candidates.length === 0 && <Text color="secondary">Nobody is on this roster yet.</Text>}
      {renderTiles(roster)}
      {unassignedPlayers.length > 0 && (
        <Text variant="label" color="secondary">
          Not on a team yet
        </Text>
      )}
      {renderTiles(unassignedPlayers)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.inner },
  tile: { width: '49%', minHeight: 52, paddingVertical: SPACING.tight, paddingHorizontal: SPACING.inner },
  fullRowTile: { width: '100%' },
  number: { minWidth: 24 },
});
