import { capitalizeText, formatCount, joinDetails } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { IconName } from '@/components/ui/Icon';

interface ManageArea {
  section: 'Competition' | 'People' | 'Publishing' | 'League' | 'Spreadsheets';
  icon: IconName;
  title: string;
  subtitle: string;
  /** Relative to /league/:leagueId/. */
  path: string;
}

function describeCount(count: number, singular: string, plural?: string): string {
  return count === 0 ? 'None yet' : formatCount(count, singular, plural);
}

/** The rows of the management home. Sections appear in the order of their first row. */
export function listManageAreas(league: LeagueDetail): ManageArea[] {
  const { terms, sheet, hasCompetitors } = getSportRules(league.sport);
  const competitorsArea: ManageArea = {
    section: 'Competition',
    icon: 'body-outline',
    title: `${capitalizeText(terms.player)}s`,
    subtitle: 'Names, photos and the divisions they enter',
    path: 'manage/competitors',
  };
  const areas: (ManageArea | undefined)[] = [
    {
      section: 'Competition',
      icon: 'calendar-outline',
      title: 'Schedule',
      subtitle: `${hasCompetitors ? 'Add' : 'Generate, add'}, move or postpone ${terms.games}`,
      path: 'manage/schedule',
    },
    sheet && {
      section: 'Competition',
      icon: 'print-outline',
      title: 'Score sheets',
      subtitle: `Print a whole ${terms.matchday}, with rosters`,
      path: 'manage/print-sheets',
    },
    ...(hasCompetitors ? [competitorsArea] : []),
    {
      section: 'Competition',
      icon: 'shirt-outline',
      title: capitalizeText(terms.teams),
      subtitle: describeCount(league.teams.length, terms.team, terms.teams),
      path: 'manage/teams',
    },
    {
      section: 'Competition',
      icon: 'layers-outline',
      title: 'Divisions',
      subtitle: describeCount(league.divisions.length, 'division'),
      path: 'manage/divisions',
    },
    {
      section: 'Competition',
      icon: 'location-outline',
      title: 'Venues',
      subtitle: joinDetails([describeCount(league.venues.length, 'venue'), 'Names and notes for visitors']),
      path: 'manage/venues',
    },
    {
      section: 'Competition',
      icon: 'trophy-outline',
      title: 'Brackets',
      subtitle: hasCompetitors ? "Each division's draw, seeds and rounds" : 'Playoffs and cups, their seeds and rounds',
      path: 'manage/brackets',
    },
    {
      section: 'Competition',
      icon: 'podium-outline',
      title: 'Table settings',
      subtitle: hasCompetitors ? 'Medal table and tiebreaks' : 'Points, tiebreaks, zones and withdrawals',
      path: 'table-settings',
    },
    {
      section: 'Competition',
      icon: 'stopwatch-outline',
      title: `${capitalizeText(terms.game)} format`,
      subtitle: formatCount(league.settings.periodCount, terms.period, terms.periods),
      path: 'table-settings/format',
    },
    {
      section: 'Competition',
      icon: 'shield-outline',
      title: 'Discipline',
      subtitle: 'Add, adjust and lift sanctions',
      path: 'discipline',
    },
    {
      section: 'Competition',
      icon: 'stats-chart-outline',
      title: 'Statistics',
      subtitle: 'Leader tables, and your own entered by hand',
      path: 'leaders',
    },
    {
      section: 'People',
      icon: 'people-outline',
      title: 'Staff and captains',
      subtitle: 'Invite people with a link, or remove them',
      path: 'members',
    },
    {
      section: 'People',
      icon: 'swap-horizontal',
      title: `Transfer a ${terms.player}`,
      subtitle: `From one ${terms.team} to another`,
      path: 'manage/transfer',
    },
    {
      section: 'People',
      icon: 'flag-outline',
      title: 'Reports',
      subtitle: 'Review reported messages and stories',
      path: 'reports',
    },
    {
      section: 'Publishing',
      icon: 'newspaper-outline',
      title: 'News',
      subtitle: 'Write posts and pin one to the Teams tab',
      path: 'posts',
    },
    {
      section: 'Publishing',
      icon: 'ribbon-outline',
      title: 'Sponsors',
      subtitle: 'Banners, links and where they show',
      path: 'sponsors',
    },
    {
      section: 'Spreadsheets',
      icon: 'download-outline',
      title: `Import ${hasCompetitors ? terms.games : 'games'}`,
      subtitle: 'A schedule or results, from a file or pasted cells',
      path: 'import/games',
    },
    {
      section: 'Spreadsheets',
      icon: 'person-add-outline',
      title: 'Import rosters',
      subtitle: hasCompetitors ? 'Names, academies and divisions' : 'Names and numbers for one team or all',
      path: 'import/rosters',
    },
    {
      section: 'Spreadsheets',
      icon: 'share-outline',
      title: 'Export',
      subtitle: `Save or share ${terms.games}, standings and rosters`,
      path: 'export',
    },
    {
      section: 'League',
      icon: 'card-outline',
      title: 'Payment due',
      subtitle: 'Remind captains and staff when to pay',
      path: 'payment-due',
    },
    {
      section: 'League',
      icon: 'repeat-outline',
      title: 'Seasons',
      subtitle: `Start the next one, with ${hasCompetitors ? 'new records and medals' : 'promotion and relegation'}`,
      path: 'manage/seasons',
    },
    {
      section: 'League',
      icon: 'settings-outline',
      title: 'League details',
      subtitle: 'Name, logo, sport and time zone',
      path: 'manage/details',
    },
  ];
  return areas.filter((area) => area !== undefined);
}
