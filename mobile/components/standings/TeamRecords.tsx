import { createContext, use, useMemo, type ReactNode } from 'react';
import type { EntrantIdentity } from '@homestand/domain/brackets/bracket';
import { Text } from '@/components/ui/Text';
import { useStandings } from '@/hooks/useStandings';

const TeamRecordsContext = createContext<ReadonlyMap<string, string>>(new Map());

/** A competitor has one record per division. */
function getRecordKey({ team, player }: EntrantIdentity, divisionId: string | null): string {
  return player ? `${player.id} ${divisionId}` : team.id;
}

/** Gives the game cards inside it their teams' records. A context, so that a new table renders no card again. */
export function TeamRecordsProvider({ leagueId, children }: { leagueId: string; children: ReactNode }): ReactNode {
  const divisions = useStandings(leagueId).data?.divisions;
  const recordsByKey = useMemo(() => {
    const playedDivisions = divisions?.filter(({ rows }) => rows.some((row) => row.gamesPlayed > 0));
    return new Map(
      playedDivisions?.flatMap(({ divisionId, rows }) =>
        rows.map((row) => [getRecordKey(row, divisionId), row.record] as const),
      ),
    );
  }, [divisions]);
  return <TeamRecordsContext value={recordsByKey}>{children}</TeamRecordsContext>;
}

/** Draws nothing outside a TeamRecordsProvider, or before the division's first result. */
export function TeamRecord({
  entrant,
  divisionId,
}: {
  entrant: EntrantIdentity;
  divisionId: string | null;
}): ReactNode {
  const record = use(TeamRecordsContext).get(getRecordKey(entrant, divisionId));
  if (record === undefined) return null;
  return (
    <Text variant="caption" color="secondary">
      {record}
    </Text>
  );
}
