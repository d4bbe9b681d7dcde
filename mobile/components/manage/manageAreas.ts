import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { IconName } from '@/components/ui/Icon';

export interface ManageArea {
  section: 'Competition' | 'People' | 'Publishing' | 'League';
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
  ];
}
