import { router } from 'expo-router';
import { getBracketPath, type BracketLocation } from '@homestand/domain/links/paths';
import { getManagePath } from './management';

export function openBracket(leagueId: string, location?: BracketLocation): void {
  router.push(getBracketPath(leagueId, location));
}

/** The form of a new bracket when bracketId is omitted. */
export function getBracketFormPath(leagueId: string, bracketId?: string): string {
  return getManagePath(leagueId, bracketId ? `bracket?bracketId=${bracketId}` : 'bracket');
}

export function openBracketForm(leagueId: string, bracketId?: string): void {
  router.push(getBracketFormPath(leagueId, bracketId));
}
