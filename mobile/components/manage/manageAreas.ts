import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { IconName } from '@/components/ui/Icon';

export interface ManageArea {
  section: 'Competition' | 'People' | 'Publishing' | 'League' | 'Spreadsheets';
  icon: IconName;
  title: string;
  subtitle: string;
  /** Relative to /league/:leagueId/. */
  path: string;
}

/** The rows of the management home. Sections appear in the order of their first row. */
export function listManageAreas(league: LeagueDetail): ManageArea[] {
  return [
    {
      section: 'Competition',
      icon: 'podium-outline',
      title: 'Table settings',
      subtitle: 'Points, tiebreaks, zones and withdrawals',
      path: 'table-settings',
    },
    {
      section: 'Competition',
      icon: 'shield-outline',
      title: 'Discipline',
      subtitle: 'Add, adjust and lift sanctions',
      path: 'discipline',
    },
    {
      section: 'People',
      icon: 'people-outline',
      title: 'Staff and captains',
      subtitle: `Invite people to help run ${league.name}`,
      path: 'members',
    },
    {
      section: 'Spreadsheets',
      icon: 'download-outline',
      title: 'Import games',
      subtitle: 'A schedule or results, from a file or pasted cells',
      path: 'import/games',
    },
    {
      section: 'Spreadsheets',
      icon: 'person-add-outline',
      title: 'Import rosters',
      subtitle: 'Names and numbers for one team or all',
      path: 'import/rosters',
    },
    {
      section: 'Spreadsheets',
      icon: 'share-outline',
      title: 'Export',
      subtitle: 'Save or share games, standings and rosters',
      path: 'export',
    },
  ];
}
