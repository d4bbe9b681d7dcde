import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { listTeamGroups } from '@homestand/domain/teams/teamGroups';
import type { RowOption } from '@/components/ui/OptionSheet';
import { Crest } from './Crest';

/** The teams that play in the season, by division. */
export function listTeamOptions(league: LeagueDetail): RowOption<string>[] {
  return listTeamGroups(league).flatMap(({ divisionId, title, teams }) =>
    teams.map((team) => ({
      value: team.id,
      label: team.name,
      subtitle: divisionId && title,
      leading: <Crest owner={team} size={28} />,
    })),
  );
}
