import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { getOpposingSide, SIDES, sideSchema, type Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { groupPlayersByStatus, type Attendance } from '@homestand/domain/pickup/attendance';
import { buildBalancedTeams, buildRandomTeams } from '@homestand/domain/pickup/buildTeams';
import { listActivePlayers, type GroupPlayer, type PickupGroup } from '@homestand/domain/pickup/group';
import { ChipGroup } from '@/components/forms/ChipsField';
import { FieldError } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, TOUCH_TARGET } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useGame } from '@/hooks/useGame';
import { useAttendance, usePlayerStandings } from '@/hooks/usePickup';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { LineupColumns } from './LineupColumns';

interface LineupsFormProps {
  group: PickupGroup;
  game: Game;
  attendance: Attendance;
}

/** One field per player, so that a merge with a newer edit cannot put anyone on both teams. */
function getSidesByPlayerId(lineups: Attendance['lineups']): Record<string, Side> {
  return Object.fromEntries(SIDES.flatMap((side) => lineups[side].map((playerId) => [playerId, side])));
}

function buildLineups(sidesByPlayerId: Record<string, Side>): Attendance['lineups'] {
  const listIds = (side: Side): string[] => Object.keys(sidesByPlayerId).filter((id) => sidesByPlayerId[id] === side);
  return { home: listIds('home'), away: listIds('away') };
}

function LineupsForm({ group, game, attendance }: LineupsFormProps): ReactNode {
  const records = usePlayerStandings(group.id).data?.rows;
  const storedSides = getSidesByPlayerId(attendance.lineups);
  const form = useApiForm({
    // Saving empty teams is how saved ones are cleared.
    schema: z.object({
      sidesByPlayerId: z
        .record(z.string(), sideSchema)
        .refine((sides) => Object.keys({ ...sides, ...storedSides }).length > 0, 'Nobody is on a team yet.'),
    }),
    defaultValues: { sidesByPlayerId: storedSides },
    isEditing: true,
    async onSubmit({ sidesByPlayerId }) {
      const body = buildLineups(sidesByPlayerId);
      await sendMutation(pickupGamesApi.saveLineups, { params: { gameId: game.id }, body });
      showToast('Teams saved');
      navigateBack();
    },
  });
  const { value, onChange, error } = useField(form.control, 'sidesByPlayerId');
  const lineups = buildLineups(value);
  const setLineups = (newLineups: Attendance['lineups']): void => onChange(getSidesByPlayerId(newLineups));
  const assignedIds = [...lineups.home, ...lineups.away];
  const isUnassigned = ({ id }: GroupPlayer): boolean => !assignedIds.includes(id);
  const attendees = groupPlayersByStatus(group, attendance).in.filter(isUnassigned);
  const others = listActivePlayers(group).filter((player) => isUnassigned(player) && !attendees.includes(player));
  const poolIds = [...assignedIds, ...attendees.map(({ id }) => id)];

  function movePlayer(playerId: string, targetSide: Side | null): void {
    const listIds = (side: Side): string[] => [
      ...lineups[side].filter((id) => id !== playerId),
      ...(side === targetSide ? [playerId] : []),
    ];
    setLineups({ home: listIds('home'), away: listIds('away') });
  }

  function renderUnassigned(label: string, players: GroupPlayer[]): ReactNode {
    const smallerSide = lineups.home.length <= lineups.away.length ? 'home' : 'away';
    return (
      players.length > 0 && (
        <ChipGroup label={label}>
          {players.map(({ id, name }) => (
            <Chip
              key={id}
              icon="add"
              label={name}
              aria-label={`Add ${name}`}
              onPress={() => movePlayer(id, smallerSide)}
            />
          ))}
        </ChipGroup>
      )
    );
  }

  return (
    <FormBody form={form} submitLabel="Save teams">
      <View style={layout.stack}>
        <AdaptiveColumns>
          <Button
            variant="outlined"
            icon="scale-outline"
            label="By record"
            disabled={!records || poolIds.length < 2}
            onPress={() => setLineups(buildBalancedTeams(poolIds, records ?? [], Math.random))}
          />
          <Button
            variant="outlined"
            icon="shuffle"
            label="At random"
            disabled={poolIds.length < 2}
            onPress={() => setLineups(buildRandomTeams(poolIds, Math.random))}
          />
        </AdaptiveColumns>
        <LineupColumns
          group={group}
          game={game}
          lineups={lineups}
          renderPlayer={({ id, name }, side) => (
            <>
              <Touchable
                summary={`Move ${name} to ${game[`${getOpposingSide(side)}Team`].name}`}
                onPress={() => movePlayer(id, getOpposingSide(side))}
                style={styles.name}
              >
                <Text numberOfLines={2}>{name}</Text>
              </Touchable>
              <IconButton
                icon="close"
                size={18}
                color="secondary"
                label={`Leave out ${name}`}
                onPress={() => movePlayer(id, null)}
              />
            </>
          )}
        />
        <FieldError message={error} />
        <Text variant="caption" color="secondary">
          {assignedIds.length > 0
            ? 'Tap a name to move it to the other team.'
            : 'Split everyone who said yes with a button, or add them one by one.'}
        </Text>
      </View>
      {renderUnassigned('Said yes', attendees)}
      {renderUnassigned('Others in the group', others)}
    </FormBody>
  );
}

export function TeamBuilder({ group, gameId }: { group: PickupGroup; gameId: string }): ReactNode {
  const attendanceQuery = useAttendance(gameId);
  return (
    <QueryBoundary query={useGame(gameId)} notFound={{ title: 'Game not found' }}>
      {(game) => (
        <QueryBoundary query={attendanceQuery}>
          {(attendance) => <LineupsForm group={group} game={game} attendance={attendance} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' } });
