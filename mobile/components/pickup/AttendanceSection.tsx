import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { formatCount } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import {
  formatGameDate,
  groupPlayersByStatus,
  type Attendance,
  type RsvpAnswer,
} from '@homestand/domain/pickup/attendance';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import type { ColorRole } from '@homestand/domain/theme/colors';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useHasOfflineRsvp, useIsOrganiser, useOwnPlayer } from '@/hooks/usePickup';
import { submitRsvp } from '@/services/rsvpOutbox';
import { showToast } from '@/services/toasts';
import { NewGuestSheet } from './GuestForms';
import { RSVP_STYLES } from './rsvpStyles';

const ANSWER_OPTIONS = [
  { value: 'yes', label: 'In' },
  { value: 'no', label: 'Out' },
] as const;

interface PlayerGridProps {
  label: string;
  color: ColorRole;
  players: GroupPlayer[];
  onSelect: ((player: GroupPlayer) => void) | undefined;
}

function PlayerGrid({ label, color, players, onSelect }: PlayerGridProps): ReactNode {
  if (players.length === 0) return null;
  const Cell = onSelect ? Touchable : View;
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" color={color}>{`${label} · ${players.length}`}</Text>
      <View style={styles.grid}>
        {players.map((player) => (
          <Cell
            key={player.id}
            {...(onSelect && { onPress: () => onSelect(player) })}
            style={[layout.row, styles.cell]}
          >
            <Avatar person={player} size={28} />
            <Text numberOfLines={2} style={layout.fill}>
              {player.name}
            </Text>
          </Cell>
        ))}
      </View>
    </View>
  );
}

interface AttendanceSectionProps {
  group: PickupGroup;
  game: Game;
  attendance: Attendance;
}

/** Who is in, waiting, out and unanswered. An organiser can answer for anyone. */
export function AttendanceSection({ group, game, attendance }: AttendanceSectionProps): ReactNode {
  const { gameId, leagueId, rsvps, capacity, requestedAt } = attendance;
  const ownPlayer = useOwnPlayer(group);
  const isOrganiser = useIsOrganiser(group);
  const [selectedPlayer, setSelectedPlayer] = useState<GroupPlayer>();
  const [openSheetName, setOpenSheetName] = useState<'answer' | 'guest'>();
  const hasOfflineRsvp = useHasOfflineRsvp((rsvp) => rsvp.gameId === gameId && !rsvp.isOwn);
  const request = useApiMutation(pickupGamesApi.requestAttendance, ({ recipientCount }) =>
    showToast(`Sent to ${formatCount(recipientCount, 'member')}`),
  );
  const players = groupPlayersByStatus(group, attendance);
  const findAnswer = (id: string | undefined): RsvpAnswer | undefined =>
    rsvps.find(({ playerId }) => playerId === id)?.answer;
  const saveAnswer = ({ id }: GroupPlayer, answer: RsvpAnswer): void =>
    submitRsvp({
      leagueId,
      gameId,
      playerId: id,
      answer,
      isOwn: id === ownPlayer?.id,
      dateLabel: formatGameDate(game),
    });
  const recipientCount = players.unanswered.filter((player) => player !== ownPlayer).length;
  const closeSheet = (): void => setOpenSheetName(undefined);

  function selectPlayer(player: GroupPlayer): void {
    setSelectedPlayer(player);
    setOpenSheetName('answer');
  }

  return (
    <Section title="Who's playing" detail={capacity === null ? null : `${players.in.length} of ${capacity} spots`}>
      {(['in', 'waiting', 'out', 'unanswered'] as const).map((status) => (
        <PlayerGrid
          key={status}
          {...RSVP_STYLES[status]}
          players={players[status]}
          onSelect={isOrganiser ? selectPlayer : undefined}
        />
      ))}
      {isOrganiser && (
        <>
          <PlayerGrid
            label="Other guests"
            color="secondary"
            players={group.players.filter(({ id, role }) => role === 'guest' && !findAnswer(id))}
            onSelect={selectPlayer}
          />
          <Text variant="caption" color={hasOfflineRsvp ? 'orange' : 'tertiary'}>
            {hasOfflineRsvp
              ? "Saved on this phone. These answers are sent when you're back online."
              : 'Tap a name to answer for them.'}
          </Text>
          <View style={layout.row}>
            {recipientCount > 0 && (
              <Button
                variant="outlined"
                icon="notifications-outline"
                label={requestedAt ? `Remind ${recipientCount}` : "Ask who's in"}
                isLoading={request.isPending}
                onPress={() => request.mutate({ params: { gameId } })}
                style={layout.fill}
              />
            )}
            <Button
              variant="outlined"
              icon="person-add-outline"
              label="Add a guest"
              onPress={() => setOpenSheetName('guest')}
              style={layout.fill}
            />
          </View>
          <OptionSheet<RsvpAnswer | undefined>
            isOpen={openSheetName === 'answer'}
            onClose={closeSheet}
            label={selectedPlayer?.name ?? ''}
            options={ANSWER_OPTIONS}
            value={findAnswer(selectedPlayer?.id)}
            onChange={(answer) => selectedPlayer && answer && saveAnswer(selectedPlayer, answer)}
          />
          <NewGuestSheet
            groupId={group.id}
            isOpen={openSheetName === 'guest'}
            onClose={closeSheet}
            onAdded={(guest) => saveAnswer(guest, 'yes')}
          />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', minHeight: TOUCH_TARGET, paddingRight: SPACING.inner },
});
