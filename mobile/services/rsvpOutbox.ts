import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import type { Attendance } from '@homestand/domain/pickup/attendance';
import {
  addUnsentRsvp,
  clearRsvpOutbox,
  markRsvpRefused,
  removeUnsentRsvp,
  useRsvpOutbox,
  type UnsentRsvp,
} from '@/store/rsvpOutbox';
import { useSession } from '@/store/session';
import { callApi } from './apiClient';
import { getErrorMessage } from './errorMessages';
import { playHaptic } from './haptics';
import { createOutbox } from './outbox';
import { getQueryKey, queryClient, refreshQueries } from './queryClient';
import { showToast } from './toasts';

type AttendanceList = { attendances: Attendance[] };

function getListKey(leagueId: string): unknown[] {
  return getQueryKey(pickupGamesApi.listAttendances, { params: { leagueId } });
}

/** The copy in any cached schedule, so that a date opens offline. */
export function findCachedAttendance(gameId: string): Attendance | undefined {
  return queryClient
    .getQueriesData<AttendanceList>({ queryKey: [pickupGamesApi.listAttendances.path] })
    .flatMap(([, data]) => data?.attendances ?? [])
    .find((attendance) => attendance.gameId === gameId);
}

function cacheAttendance(attendance: Attendance): void {
  const { gameId, leagueId } = attendance;
  queryClient.setQueryData<Attendance>(
    getQueryKey(pickupGamesApi.getAttendance, { params: { gameId } }),
    (data) => data && attendance,
  );
  queryClient.setQueryData<AttendanceList>(
    getListKey(leagueId),
    (data) => data && { attendances: data.attendances.map((other) => (other.gameId === gameId ? attendance : other)) },
  );
}

async function deliverRsvp(rsvp: UnsentRsvp): Promise<void> {
  const { gameId, playerId, answer, isOwn } = rsvp;
  const endpoint = isOwn ? pickupGamesApi.setOwnRsvp : pickupGamesApi.setPlayerRsvp;
  cacheAttendance(
    await callApi(endpoint, { params: { gameId, playerId }, body: { answer } }, { canPromptSignIn: false }),
  );
  void refreshQueries();
  removeUnsentRsvp(rsvp);
}

const outbox = createOutbox<UnsentRsvp>({
  findNextItem: () => (useSession.getState().user ? useRsvpOutbox.getState().unsentRsvps[0] : undefined),
  deliverItem: deliverRsvp,
  rejectItem(rsvp, error) {
    markRsvpRefused(rsvp, getErrorMessage(error));
    showToast("An answer for a pickup date wasn't saved.", 'error');
  },
  clearItems: clearRsvpOutbox,
});

export const watchRsvpOutbox = outbox.watchItems;

/** Stores the answer on the phone, then sends it as soon as the server can be reached. */
export function submitRsvp(rsvp: UnsentRsvp): void {
  playHaptic('light');
  addUnsentRsvp(rsvp);
  void outbox.flushItems();
}
