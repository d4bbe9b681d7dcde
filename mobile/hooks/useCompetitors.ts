import type { UseQueryResult } from '@tanstack/react-query';
import { competitorsApi } from '@homestand/domain/api/competitors';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { useApiQuery } from './useApiQuery';

/** Requests nothing in a sport that is played by teams. */
export function useCompetitors({ id, sport }: LeagueSummary): UseQueryResult<{ competitors: Competitor[] }> {
  return useApiQuery(
    competitorsApi.listCompetitors,
    { params: { leagueId: id } },
    { enabled: Boolean(getSportRules(sport).hasCompetitors) },
  );
}
