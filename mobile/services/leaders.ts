import { router } from 'expo-router';
import { getLeadersPath, type LeadersLocation } from '@homestand/domain/links/paths';

export function openLeaders(leagueId: string, location: LeadersLocation = {}): void {
  router.push(getLeadersPath(leagueId, location));
}

/** Opens the form of a manual statistic, or of a new one when statisticId is omitted. */
export function openStatisticForm(leagueId: string, params: { statisticId?: string; seasonId?: string }): void {
  router.push({ pathname: `/league/${leagueId}/statistic`, params });
}
