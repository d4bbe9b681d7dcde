import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import { canScoreGame, isLeagueStaff, type User } from '@homestand/domain/users/user';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useQueueRecord } from '@/hooks/useQueueRecord';
import { useCurrentUser } from '@/store/session';

export function canScoreLive(user: User | null, game: Game): boolean {
  return (game.status === 'scheduled' || game.status === 'live') && canScoreGame(user, game);
}

export function formatHeldMessage(heldEventCount: number): string {
  return `${formatCount(heldEventCount, 'event is', 'events are')} held for staff to review.`;
}

/** "Score live", and what awaits the scorer or staff. It downloads the game's log, so that the console opens offline. */
export function ScoringEntry({ game }: { game: Game }): ReactNode {
  const user = useCurrentUser();
  const canScore = canScoreLive(user, game);
  const isStaff = isLeagueStaff(user, game.leagueId);
  const { record } = useQueueRecord(game.id, canScore || isStaff);
  const itemCount = record?.items.length ?? 0;
  const heldEventCount = (isStaff && record?.log.heldEventCount) || 0;
  const openConsole = (): void => router.push(`/game/${game.id}/score`);
  return (
    <>
      {itemCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(itemCount, 'entry', 'entries')} on this phone ${itemCount === 1 ? "doesn't" : "don't"} count yet.`}
          action={<Button variant="text" label="Open" onPress={openConsole} />}
        />
      )}
      {heldEventCount > 0 && (
        <Notice
          tone="warning"
          message={formatHeldMessage(heldEventCount)}
          action={<Button variant="text" label="Review" onPress={() => router.push(`/game/${game.id}/held-events`)} />}
        />
      )}
      {canScore && <Button icon="radio-outline" label="Score live" onPress={openConsole} />}
    </>
  );
}
