import type { ReactNode } from 'react';
import { isUpcomingGame } from '@homestand/domain/following/agenda';
import type { Game } from '@homestand/domain/games/game';
import type { Attendance } from '@homestand/domain/pickup/attendance';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useAttendance, usePickupGroup } from '@/hooks/usePickup';
import { AttendanceSection } from './AttendanceSection';
import { LineupsSection } from './LineupsSection';
import { RefusedRsvpNotices } from './RefusedRsvpNotices';
import { RsvpControl } from './RsvpControl';

interface PickupBoundaryProps {
  game: Game;
  children: (group: PickupGroup, attendance: Attendance) => ReactNode;
}

/** Game detail shows its own loading and error states. */
function PickupBoundary({ game, children }: PickupBoundaryProps): ReactNode {
  const group = usePickupGroup(game.leagueId).data;
  const attendance = useAttendance(game.id).data;
  return group && attendance && children(group, attendance);
}

export function PickupRsvp({ game }: { game: Game }): ReactNode {
  const nowMs = useNowMs();
  if (!isUpcomingGame(game, nowMs)) return null;
  return (
    <PickupBoundary game={game}>
      {(group, attendance) => (
        <Card style={layout.stack}>
          <Text variant="label" color="secondary" align="center">
            Are you playing?
          </Text>
          <RsvpControl group={group} game={game} attendance={attendance} />
        </Card>
      )}
    </PickupBoundary>
  );
}

export function PickupPlayers({ game }: { game: Game }): ReactNode {
  return (
    <PickupBoundary game={game}>
      {(group, attendance) => (
        <>
          <RefusedRsvpNotices group={group} gameId={game.id} />
          {game.status === 'scheduled' && <AttendanceSection group={group} game={game} attendance={attendance} />}
          {game.status !== 'cancelled' && <LineupsSection group={group} game={game} attendance={attendance} />}
        </>
      )}
    </PickupBoundary>
  );
}
