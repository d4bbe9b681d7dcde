import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { eventsApi } from '@homestand/domain/api/events';
import { formatCount } from '@homestand/domain/common/text';
import { appendEvent } from '@homestand/domain/events/eventLog';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import { projectGame } from '@homestand/domain/events/projectGame';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScoring } from '@/hooks/useScoring';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { eventQueue } from '@/services/scoring/appQueue';
import { showErrorToast, showToast } from '@/services/toasts';
import { Console } from './Console';
import { ConsoleNotice } from './ConsoleNotice';
import { LiveConsole } from './LiveConsole';
import type { ScoringContentProps } from './ScoringScreen';

/** Changes are saved together, because a game can be invalid between two of them, as when a set's last point moves. */
function Corrections({ record, sportConsole }: ScoringContentProps): ReactNode {
  const { log } = record;
  const [corrections, setCorrections] = useState<GameEvent[]>([]);
  // After a lost response, the log already has them.
  const pendingEvents = useMemo(
    () => corrections.filter((correction) => !log.events.some(({ id }) => id === correction.id)),
    [corrections, log],
  );
  const scoring = useScoring({
    record,
    sportConsole,
    pendingEvents,
    storeEvent(event) {
      const { state, events } = projectGame(log, pendingEvents);
      appendEvent(state, events, event, log.context);
      setCorrections((previous) => [...previous, event]);
    },
  });
  const saving = useMutation({
    async mutationFn() {
      // Players that were added here are in the queue.
      await eventQueue.flush();
      await sendMutation(eventsApi.correctEvents, { params: { gameId: log.id }, body: { events: pendingEvents } });
      showToast('Changes saved');
      navigateBack();
    },
    onError: (error) => showErrorToast(error),
  });
  useDiscardGuard(pendingEvents.length > 0 && !saving.isPending);

  return (
    <Console
      scoring={scoring}
      notices={<ConsoleNotice tone="info" message="The result is final. Changes count once you save." />}
      status={
        <Text variant="caption" color="secondary" align="center">
          {formatCount(pendingEvents.length, 'change')}
        </Text>
      }
      submitButton={
        <Button
          label="Save"
          aria-label="Save changes"
          disabled={pendingEvents.length === 0}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    />
  );
}

/** Staff add, edit and remove the events of a final game. */
export function CorrectionConsole(props: ScoringContentProps): ReactNode {
  const { leagueId, status } = props.record.log;
  if (status !== 'final') return <LiveConsole {...props} />;
  return (
    <AccessBoundary
      isAllowed={(user) => isLeagueStaff(user, leagueId)}
      message="Only league staff can change a final result."
    >
      <Corrections {...props} />
    </AccessBoundary>
  );
}
