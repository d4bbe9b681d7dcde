import { createContext, use, useMemo, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useStandings } from '@/hooks/useStandings';

const TeamRecordsContext = createContext<ReadonlyMap<string, string>>(new Map());

/** Gives the game cards inside it their teams' records. A context, so that a new table renders no card again. */
export function TeamRecordsProvider({ leagueId, children }: { leagueId: string; children: ReactNode }): ReactNode {
  const divisions = useStandings(leagueId).data?.divisions;
  const recordsByTeamId = useMemo(() => {
    const playedRows = divisions?.flatMap(({ rows }) => (rows.some((row) => row.gamesPlayed > 0) ? rows : []));
    return new Map(playedRows?.map(({ teamId, record }) => [teamId, record]));
  }, [divisions]);
  return <TeamRecordsContext value={recordsByTeamId}>{children}</TeamRecordsContext>;
}

/** Draws nothing outside a TeamRecordsProvider, or before the division's first result. */
export function TeamRecord({ teamId }: { teamId: string }): ReactNode {
  const record = use(TeamRecordsContext).get(teamId);
  if (record === undefined) return null;
  return (
    <Text variant="caption" color="secondary">
      {record}
    </Text>
  );
}
