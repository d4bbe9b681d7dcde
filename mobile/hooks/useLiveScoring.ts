import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { joinPhrases } from '@homestand/domain/common/text';
import { getFinishProblem } from '@homestand/domain/events/finishProblem';
import { getLeagueKind, isPostponedOrCancelled } from '@homestand/domain/games/game';
import { formatMatchup, getResultNote } from '@homestand/domain/games/gameLabels';
import { STAFF_NAMES } from '@homestand/domain/leagues/leagueKind';
import { getScorePair } from '@homestand/domain/results/scores';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportConsole } from '@/components/scoring/SportConsole';
import { NetworkError } from '@/services/apiClient';
import { eventQueue } from '@/services/scoring/appQueue';
import { getRecordId, listItemEvents, listPendingItems, type QueueRecord } from '@/services/scoring/queueRecord';
import { showErrorToast, showToast } from '@/services/toasts';
import { createUuid } from '@/services/uuid';
import { requestConfirmation } from '@/store/confirmation';
import { useScoring, type Scoring } from './useScoring';

/** Why this phone cannot enter events. */
export type LockReason = 'final' | 'finishPending' | 'notScheduled' | 'otherScorer';

export interface LiveScoring {
  scoring: Scoring;
  /** Includes the entries that the server rejected. */
  unsentCount: number;
  lockReason: LockReason | null;
  finishGame: () => void;
  /** Withdraws a Finish that has not been sent. */
  cancelFinish: () => void;
  takeOver: () => void;
  isTakingOver: boolean;
}

/** Scores a game in play through the event queue. */
export function useLiveScoring(record: QueueRecord, sportConsole: SportConsole): LiveScoring {
  const { log } = record;
  const staffName = STAFF_NAMES[getLeagueKind(log)];
  const recordId = getRecordId(record);
  const pendingItems = useMemo(() => listPendingItems(record), [record]);
  const scoring = useScoring({
    record,
    sportConsole,
    pendingEvents: useMemo(() => listItemEvents(pendingItems), [pendingItems]),
    storeEvent: (event) => eventQueue.addItem(recordId, { kind: 'event', id: event.id, event }),
  });
  const pendingFinish = pendingItems.find(({ kind }) => kind === 'finish');
  // Scoring without a claim lasts until the next download of the log.
  const [unclaimedFetchMs, setUnclaimedFetchMs] = useState<number | null>(null);

  function getLockReason(): LockReason | null {
    if (log.status === 'final') return 'final';
    if (isPostponedOrCancelled(log)) return 'notScheduled';
    if (pendingFinish) return 'finishPending';
    const isScoringUnclaimed = pendingItems.length > 0 || unclaimedFetchMs === record.fetchedAtMs;
    return log.scorer?.isThisDevice === false && !isScoringUnclaimed ? 'otherScorer' : null;
  }

  async function confirmFinish(): Promise<void> {
    const { state, context } = scoring;
    const problem = getFinishProblem(state, context);
    if (problem) return showToast(problem, 'error');
    const { events, terms } = getSportRules(log.sport);
    const game = { ...scoring.game, ...events.getResult(state, context, true) };
    const result = joinPhrases([formatMatchup(game), getResultNote(game)]);
    const isConfirmed = await requestConfirmation({
      title: `Finish this ${terms.game}?`,
      message: `${result}\n\nThis publishes the result. After that, only ${staffName} can change it.`,
      confirmLabel: 'Publish',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    const rejectedFinish = record.items.find(({ kind }) => kind === 'finish');
    const confirmedScore = getScorePair(game);
    await eventQueue.addItem(recordId, { kind: 'finish', id: createUuid(), confirmedScore }, rejectedFinish?.id);
  }

  async function confirmTakeOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Take over scoring?',
      message: `The other phone stops scoring. Anything it hasn't sent yet goes to ${staffName} for review.`,
      confirmLabel: 'Take over',
    });
    if (isConfirmed) await eventQueue.takeOver(recordId);
  }

  async function offerUnclaimedScoring(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'No connection',
      message: `You can't take over without a signal. You can still keep score here, and ${staffName} will review what you enter.`,
      confirmLabel: 'Keep score',
    });
    if (isConfirmed) setUnclaimedFetchMs(record.fetchedAtMs);
  }

  const takeOver = useMutation({
    mutationFn: confirmTakeOver,
    onError: (error) => (error instanceof NetworkError ? offerUnclaimedScoring() : showErrorToast(error)),
  });

  return {
    scoring,
    unsentCount: record.items.length,
    lockReason: getLockReason(),
    finishGame: () => void confirmFinish().catch(showErrorToast),
    cancelFinish: () =>
      void (pendingFinish && eventQueue.discardItem(recordId, pendingFinish.id).catch(showErrorToast)),
    takeOver: () => takeOver.mutate(),
    isTakingOver: takeOver.isPending,
  };
}
