import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUpcomingGame } from '@homestand/domain/following/agenda';
import type { Game } from '@homestand/domain/games/game';
import { groupPlayersByStatus, type Attendance } from '@homestand/domain/pickup/attendance';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useIsOrganiser, useOwnPlayer } from '@/hooks/usePickup';
import { openGroupTask } from '@/services/pickup';
import { LineupColumns } from './LineupColumns';

export function LineupsSection({
  group,
  game,
  attendance,
}: {
  group: PickupGroup;
  game: Game;
  attendance: Attendance;
}): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const isOrganiser = useIsOrganiser(group);
  const nowMs = useNowMs();
  // A group may play without keeping the score.
  const isPlayed = game.status === 'final' || (game.status === 'scheduled' && !isUpcomingGame(game, nowMs));
  const { lineups } = attendance;
  const assignedIds = [...lineups.home, ...lineups.away];
  const hasLineups = assignedIds.length > 0;
  const unassignedNames = groupPlayersByStatus(group, attendance)
    .in.filter(({ id }) => !assignedIds.includes(id))
    .map(({ name }) => name);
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
      {game.status === 'scheduled' && hasLineups && unassignedNames.length > 0 && (
        <Notice tone="warning" message={`In, but not on a team yet: ${unassignedNames.join(', ')}.`} />
      )}
      {isOrganiser && (
        <AdaptiveColumns>
          <Button
            variant="outlined"
            icon="shuffle"
            label={hasLineups ? 'Change teams' : 'Build teams'}
            onPress={() => openGroupTask(group.id, `teams/${game.id}`)}
          />
          {isPlayed && (
            <Button
              variant="outlined"
              icon="cash-outline"
              label="Split the cost"
              onPress={() => openGroupTask(group.id, `charge?gameId=${game.id}`)}
            />
          )}
        </AdaptiveColumns>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, paddingVertical: SPACING.tight, paddingRight: SPACING.inner } });
