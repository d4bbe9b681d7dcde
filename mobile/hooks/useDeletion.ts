import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { seasonsApi } from '@homestand/domain/api/seasons';
import {
  describeDeletion,
  describeLeaguelessSeasonDeletion,
  describeStandaloneTeamDeletion,
  type DeletionImpact,
  type DeletionKind,
} from '@homestand/domain/leagues/deletion';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { callApi } from '@/services/apiClient';
import { sendMutation } from '@/services/mutations';
import { showErrorToast, showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';

interface DeletionTarget {
  id: string;
  name: string;
}

const DELETE_REQUESTS: Record<DeletionKind, (leagueId: string, id: string) => Promise<void>> = {
  league: (leagueId) => sendMutation(leagueSetupApi.deleteLeague, { params: { leagueId } }),
  season: (leagueId, seasonId) => sendMutation(seasonsApi.deleteSeason, { params: { leagueId, seasonId } }),
  division: (leagueId, divisionId) => sendMutation(leagueSetupApi.deleteDivision, { params: { leagueId, divisionId } }),
  team: (_leagueId, teamId) => sendMutation(leagueSetupApi.deleteTeam, { params: { teamId } }),
  venue: (leagueId, venueId) => sendMutation(leagueSetupApi.deleteVenue, { params: { leagueId, venueId } }),
};

function describeImpact(league: LeagueSummary, kind: DeletionKind, impact: DeletionImpact): string {
  const rules = getSportRules(league.sport);
  if (league.kind === 'league') return describeDeletion(kind, impact, rules);
  return kind === 'season' ? describeLeaguelessSeasonDeletion(impact) : describeStandaloneTeamDeletion(impact, rules);
}

/** Asks the server what would go, has the user confirm that, and deletes. */
export function useDeletion(
  league: LeagueSummary,
  kind: DeletionKind,
  onDeleted?: (id: string) => void,
): UseMutationResult<void, Error, DeletionTarget> {
  return useMutation({
    async mutationFn({ id, name }: DeletionTarget) {
      const impact = await callApi(leagueSetupApi.getDeletionImpact, {
        params: { leagueId: league.id },
        query: { id },
      });
      const isConfirmed = await requestConfirmation({
        title: `Delete ${name}?`,
        message: describeImpact(league, kind, impact),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await DELETE_REQUESTS[kind](league.id, id);
      showToast('Deleted');
      onDeleted?.(id);
    },
    onError: (error) => showErrorToast(error),
  });
}
