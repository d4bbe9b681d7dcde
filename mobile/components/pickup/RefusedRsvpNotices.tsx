import type { ReactNode } from 'react';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { dismissRefusedRsvp, useRsvpOutbox, type RefusedRsvp } from '@/store/rsvpOutbox';

function describeRefusal({ isOwn, playerId, answer, dateLabel, reason }: RefusedRsvp, group: PickupGroup): string {
  const name = group.players.find(({ id }) => id === playerId)?.name ?? 'A player';
  return `${isOwn ? 'Your' : `${name}'s`} “${answer}” for ${dateLabel} wasn't saved. ${reason}`;
}

/** The group's answers that the server refused, or only those for gameId. Each stays until it is dismissed. */
export function RefusedRsvpNotices({ group, gameId }: { group: PickupGroup; gameId?: string }): ReactNode {
  return useRsvpOutbox(({ refusedRsvps }) => refusedRsvps)
    .filter((rsvp) => (gameId ? rsvp.gameId === gameId : rsvp.leagueId === group.id))
    .map((rsvp) => (
      <Notice
        key={rsvp.gameId + rsvp.playerId}
        tone="warning"
        message={describeRefusal(rsvp, group)}
        action={<IconButton icon="close" label="Dismiss" onPress={() => dismissRefusedRsvp(rsvp)} />}
      />
    ));
}
