import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { applyRsvpChange, type Attendance } from '@homestand/domain/pickup/attendance';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { getBalanceMinor, type Receipt } from '@homestand/domain/pickup/ledger';
import type { PlayerStanding } from '@homestand/domain/pickup/playerStandings';
import { GAME_INDEPENDENT_META } from '@/services/queryClient';
import { findCachedAttendance } from '@/services/rsvpOutbox';
import { useIsOffline } from '@/store/connectivity';
import { useRsvpOutbox, type UnsentRsvp } from '@/store/rsvpOutbox';
import { useAccountId, useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

const IGNORE_GAMES = { meta: GAME_INDEPENDENT_META };

export function usePickupGroups(): UseQueryResult<EndpointResponse<typeof pickupGroupsApi.listGroups>> {
  return useApiQuery(pickupGroupsApi.listGroups, {}, { enabled: useCurrentUser() !== null });
}

export function usePickupGroup(leagueId: string): UseQueryResult<PickupGroup> {
  return useApiQuery(pickupGroupsApi.getGroup, { params: { leagueId } }, IGNORE_GAMES);
}

export function useOwnPlayer(group: PickupGroup): GroupPlayer | undefined {
  const userId = useAccountId() ?? '';
  return group.players.find((player) => player.userId === userId);
}

export function useIsOrganiser(group: PickupGroup): boolean {
  return useOwnPlayer(group)?.role === 'organiser';
}

export function usePlayerStandings(leagueId: string, seasonId?: string): UseQueryResult<{ rows: PlayerStanding[] }> {
  return useApiQuery(pickupGroupsApi.getStandings, { params: { leagueId }, query: { seasonId } });
}

/** Includes the unsent answers, as does useAttendance. */
export function useAttendances(leagueId: string): UseQueryResult<{ attendances: Attendance[] }> {
  const { unsentRsvps } = useRsvpOutbox();
  return useApiQuery(
    pickupGamesApi.listAttendances,
    { params: { leagueId } },
    {
      select: ({ attendances }) => ({
        attendances: attendances.map((attendance) => unsentRsvps.reduce(applyRsvpChange, attendance)),
      }),
    },
  );
}

export function useAttendance(gameId: string): UseQueryResult<Attendance> {
  const { unsentRsvps } = useRsvpOutbox();
  return useApiQuery(
    pickupGamesApi.getAttendance,
    { params: { gameId } },
    {
      initialData: () => findCachedAttendance(gameId),
      initialDataUpdatedAt: 0,
      select: (attendance) => unsentRsvps.reduce(applyRsvpChange, attendance),
    },
  );
}

/** Whether a matching answer waits for a connection. Online it is in flight too briefly to show. */
export function useHasOfflineRsvp(isMatch: (rsvp: UnsentRsvp) => boolean): boolean {
  const hasUnsentRsvp = useRsvpOutbox(({ unsentRsvps }) => unsentRsvps.some(isMatch));
  return useIsOffline() && hasUnsentRsvp;
}

export function useCharges(leagueId: string): UseQueryResult<EndpointResponse<typeof pickupChargesApi.listCharges>> {
  return useApiQuery(pickupChargesApi.listCharges, { params: { leagueId } }, IGNORE_GAMES);
}

export function useReceipts(leagueId: string, playerId: string): UseQueryResult<{ receipts: Receipt[] }> {
  return useApiQuery(pickupChargesApi.listReceipts, { params: { leagueId }, query: { playerId } }, IGNORE_GAMES);
}

/** What the user owes in the group. Negative for credit, and 0 while it loads. */
export function useOwnBalanceMinor(group: PickupGroup): number {
  return getBalanceMinor(useCharges(group.id).data?.balances ?? [], useOwnPlayer(group)?.id);
}
