import { useState } from 'react';
import { findPastSeasonId, listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { DivisionStandings, StandingsView } from '@homestand/domain/standings/standings';
import { useMyTeamIds } from '@/store/follows';
import { useStandings } from './useStandings';

interface DivisionOption {
  value: string;
  label: string;
}

/** "form" is the overall table with the last five results in place of most columns. */
export type TableMode = StandingsView | 'form' | 'medals';

export interface DivisionSelection {
  options: DivisionOption[];
  option: DivisionOption | undefined;
  selectDivision: (divisionId: string | undefined) => void;
  chosenView: TableMode;
  setChosenView: (view: TableMode) => void;
  officialQuery: ReturnType<typeof useStandings>;
  officialDivision: DivisionStandings | undefined;
}

/** The division whose table shows: the chosen one, else that of one of the user's teams, else the first. */
export function useDivisionSelection(league: LeagueDetail, initialDivisionId?: string): DivisionSelection {
  const [chosenDivisionId, selectDivision] = useState(initialDivisionId);
  const [chosenView, setChosenView] = useState<TableMode>('overall');
  const options = listDivisionOptions(league);
  const myDivisionIds = useMyTeamIds().map((teamId) => league.teams.find(({ id }) => id === teamId)?.divisionId);
  const [option = options[0]] = [chosenDivisionId, ...myDivisionIds].flatMap((id) =>
    options.filter(({ value }) => value === id),
  );
  const officialQuery = useStandings(league.id, { seasonId: findPastSeasonId(league) });
  const officialDivision = officialQuery.data?.divisions.find(({ divisionId }) => divisionId === option?.value);
  return { options, option, selectDivision, chosenView, setChosenView, officialQuery, officialDivision };
}
