import type { ThemePreference } from '@homestand/domain/users/user';
import { createPersistedStore } from './createPersistedStore';

interface Preferences {
  theme: ThemePreference;
  /** The league that the tabs show. */
  leagueId: string | null;
}

export const usePreferences = createPersistedStore<Preferences>(
  { theme: 'system', leagueId: null },
  { name: 'preferences', version: 1 },
);
