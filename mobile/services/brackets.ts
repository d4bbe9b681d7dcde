import { router } from 'expo-router';
import { getBracketPath, type BracketLocation } from '@homestand/domain/links/paths';
import { openManagePage } from './management';

export function openBracket(leagueId: string, location?: BracketLocation): void {
  router.push(getBracketPath(leagueId, location));
}

/** Opens the form of a new bracket when bracketId is omitted. */
export function openBracketForm(leagueId: string, bracketId?: string): void {
  openManagePage(leagueId, bracketId ? `bracket?bracketId=${bracketId}` : 'bracket');
}
