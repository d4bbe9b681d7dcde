import { router } from 'expo-router';
import type { EntrantIdentity } from '@homestand/domain/brackets/bracket';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getGroupPath } from '@homestand/domain/links/paths';
import type { StatScope } from '@/contexts/statScope';
import { closeAccountSheet } from '@/store/accountSheet';
import { usePreferences } from '@/store/preferences';

/** A screen opened by a link at cold start has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/games');
}

/** Closes every screen above the tabs. On a first launch the tabs replace the sport picker. */
export function navigateToTab(path: string): void {
  // canDismiss is false until the first navigation after a cold-start link.
  if (router.canGoBack()) router.dismissAll();
  router.replace('/games');
  // Replacing with another tab can drop Games from the tab history, and Android's Back would then close the app.
  if (path !== '/games') router.navigate(path);
}

export function openLeague(leagueId: string): void {
  usePreferences.setState({ leagueId });
  navigateToTab('/games');
}

/** Only an ordinary league becomes the chosen one. */
export function openLeagueHome({ id, kind }: Pick<LeagueSummary, 'id' | 'kind'>): void {
  if (kind === 'league') openLeague(id);
  else router.replace(kind === 'pickup' ? getGroupPath(id) : '/my-team');
}

export function openGame(gameId: string): void {
  router.push(`/game/${gameId}`);
}

export function openTeam(teamId: string): void {
  router.push(`/team/${teamId}`);
}

export function openPlayer(playerId: string, { seasonId, stage }: StatScope = {}): void {
  router.push({ pathname: `/player/${playerId}`, params: { seasonId, stage } });
}

export function openEntrant({ team, player }: EntrantIdentity, scope?: StatScope): void {
  if (player) openPlayer(player.id, scope);
  else openTeam(team.id);
}

/** The account sheet is drawn above the navigator, so it would cover the new screen. */
export function navigateFromAccountSheet(path: string): void {
  closeAccountSheet();
  router.navigate(path);
}
