import { useState } from 'react';
import { findPastSeasonId, listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { useMyTeamIds } from '@/store/follows';
import { useStandings } from './useStandings';

interface DivisionOption {
  value: string;
  label: string;
}

export interface DivisionSelection {
  options: DivisionOption[];
  option: DivisionOption | undefined;
  selectDivision: (divisionId: string | undefined) => void;
  officialQuery: ReturnType<typeof useStandings>;
  officialDivision: DivisionStandings | undefined;
}

/** The division whose table shows: the chosen one, else that of one of the user's teams, else the first. */
export function useDivisionSelection(league: LeagueDetail, initialDivisionId?: string): DivisionSelection {
  const [chosenDivisionId, selectDivision] = useState(initialDivisionId);
  const options = listDivisionOptions(league);
  const myDivisionIds = useMyTeamIds().map((teamId) => league.teams.find(({ id }) => id === teamId)?.divisionId);
  const [option = options[0]] = [chosenDivisionId, ...myDivisionIds].flatMap((id) =>
    options.filter(({ value }) => value === id),
  );
  const officialQuery = useStandings(league.id, { seasonId: findPastSeasonId(league) });
  const officialDivision = officialQuery.data?.divisions.find(({ divisionId }) => divisionId === option?.value);
  return { options, option, selectDivision, officialQuery, officialDivision };
}
