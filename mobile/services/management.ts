import { router } from 'expo-router';

/** `page` is a route under manage/, with its query string. Default: the management home. */
export function getManagePath(leagueId: string, page?: string): string {
  return `/league/${leagueId}/manage${page ? `/${page}` : ''}`;
}

export function openManagePage(leagueId: string, page?: string): void {
  router.push(getManagePath(leagueId, page));
}
