import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatOrdinal } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import {
  formatGameDate,
  groupPlayersByStatus,
  type Attendance,
  type RsvpAnswer,
} from '@homestand/domain/pickup/attendance';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useHasOfflineRsvp, useOwnPlayer } from '@/hooks/usePickup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { submitRsvp } from '@/services/rsvpOutbox';

interface RsvpControlProps {
  group: PickupGroup;
  game: Game;
  attendance: Attendance;
}

/** The user's own answer. It is drawn for a card's fill. */
export function RsvpControl({ group, game, attendance }: RsvpControlProps): ReactNode {
  const { gameId, leagueId, rsvps, capacity } = attendance;
  const playerId = useOwnPlayer(group)?.id;
  const isUnsent = useHasOfflineRsvp((rsvp) => rsvp.gameId === gameId && rsvp.isOwn);
  const players = groupPlayersByStatus(group, attendance);
  const ownRsvp = rsvps.find((rsvp) => rsvp.playerId === playerId);
  const waitingPosition = players.waiting.findIndex(({ id }) => id === playerId) + 1;
  const isFull = players.in.length === capacity && ownRsvp?.status !== 'in';
  const fullLabel = waitingPosition > 0 ? 'Waiting' : 'Join waiting list';
  const waitingText =
    waitingPosition > 0 &&
    `You're ${formatOrdinal(waitingPosition)} on the waiting list. You get an alert if a spot opens.`;
  const note = isUnsent ? "Saved on this phone. It counts once you're back online." : waitingText;
  useAnnouncement(note);
  return (
    <View style={layout.tightStack}>
      <PillSwitch<RsvpAnswer | undefined>
        isOnCard
        label="Are you playing?"
        options={[
          { value: 'yes', label: isFull ? fullLabel : "Yes, I'm in" },
          { value: 'no', label: "No, I'm out" },
        ]}
        value={ownRsvp?.answer}
        onChange={(answer) =>
          answer &&
          playerId &&
          submitRsvp({ leagueId, gameId, playerId, answer, isOwn: true, dateLabel: formatGameDate(game) })
        }
      />
      {note && (
        <Text variant="caption" color="orange" align="center">
          {note}
        </Text>
      )}
    </View>
  );
}
