import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { NewPlayer } from '@homestand/domain/api/rosters';
import type { Side } from '@homestand/domain/common/sides';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { SheetStepContext } from '@/components/ui/SheetOverlay';
import { layout } from '@/constants/theme';
import { NewPlayerForm } from './NewPlayerForm';
import { RosterTiles, type RosterTilesProps } from './RosterTiles';
import type { PlayerPrompt } from './SportConsole';

const MemoizedButton = memoizePressable<ComponentProps<typeof Button> & { onPress: () => void }>(Button);

/** Stays laid out while it is hidden. */
function CollapsibleRoster({ isShown, onPick, ...props }: RosterTilesProps & { isShown: boolean }): ReactNode {
  const pickPlayer = useLatestCallback((playerId: string) => isShown && onPick(playerId));
  return (
    <View aria-hidden={!isShown} style={[layout.stack, !isShown && styles.collapsed]}>
      <RosterTiles {...props} onPick={pickPlayer} />
    </View>
  );
}

interface PlayerPickerProps extends RosterTilesProps {
  /** The sides whose rosters are rendered. Only that of `side` is shown. Default: `side`. */
  mountedSides?: readonly Side[];
  prompt: PlayerPrompt;
  /** False while it is mounted but hidden, which closes its form and ignores its tiles. */
  isActive?: boolean;
  onPick: (playerId: string | null) => void;
}

/** One team's roster as large tiles, with a form for a player who is missing from it. */
export function PlayerPicker({
  scoring,
  side,
  mountedSides = [side],
  prompt,
  excludedPlayerId,
  isActive = true,
  onPick,
}: PlayerPickerProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding && !isActive) setIsAdding(false);
  const { terms } = getSportRules(scoring.game.sport);
  const startStep = use(SheetStepContext);

  // A hardware keyboard can focus a hidden button.
  function pickPlayer(playerId: string | null): void {
    if (isActive) onPick(playerId);
  }

  function toggleForm(): void {
    startStep();
    setIsAdding(!isAdding);
  }

  async function pickNewPlayer(player: NewPlayer): Promise<void> {
    const existingPlayer = [...scoring.listRoster(side), ...scoring.unassignedPlayers].find(
      ({ name, number }) =>
        normalizeSearchText(name) === normalizeSearchText(player.name) && (player.number ?? number) === number,
    );
    onPick(existingPlayer?.id ?? (await scoring.addPlayer(side, player)));
    setIsAdding(false);
  }

  if (isAdding) return <NewPlayerForm onSubmit={pickNewPlayer} onCancel={toggleForm} />;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {prompt.skipLabel !== undefined && (
          <MemoizedButton label={prompt.skipLabel} onPress={() => pickPlayer(null)} style={layout.fill} />
        )}
        <MemoizedButton
          variant="outlined"
          icon="person-add-outline"
          label={`Add ${terms.player}`}
          onPress={toggleForm}
          style={layout.fill}
        />
      </View>
      <View>
        {mountedSides.map((mountedSide) => (
          <CollapsibleRoster
            key={mountedSide}
            scoring={scoring}
            side={mountedSide}
            excludedPlayerId={excludedPlayerId}
            isShown={mountedSide === side}
            onPick={pickPlayer}
          />
        ))}
      </View>
    </View>
  );
}

// `visibility` removes it from a browser's tab order.
const styles = StyleSheet.create({ collapsed: { height: 0, overflow: 'hidden', visibility: 'hidden' } });
