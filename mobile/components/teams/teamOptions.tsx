import { listDivisionOptions, listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { RowOption } from '@/components/ui/OptionSheet';
import { Crest } from './Crest';

/** The teams that play in the season, by division. */
export function listTeamOptions(league: LeagueDetail): RowOption<string>[] {
  return listDivisionOptions(league).flatMap((division) =>
    listDivisionTeams(league, division.value).map((team) => ({
      value: team.id,
      label: team.name,
      subtitle: division.label,
      leading: <Crest owner={team} size={28} />,
    })),
  );
}
