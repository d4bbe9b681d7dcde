import type { ReactNode } from 'react';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import type { Team } from '@homestand/domain/teams/team';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useStandings } from '@/hooks/useStandings';

/** A past season's record. A standalone team has no Standings tab that would show it. */
export function SeasonRecord({ team, seasonId }: { team: Team; seasonId: string }): ReactNode {
  const { data, isPlaceholderData } = useStandings(team.leagueId, { seasonId });
  const row = data?.divisions.flatMap(({ rows }) => rows).find(({ teamId }) => teamId === team.id);
  if (!row || isPlaceholderData) return null;
  return (
    <Card accessible style={layout.center}>
      <Text variant="label" color="secondary">
        Season record
      </Text>
      <Text variant="title">
        {joinDetails([formatCount(row.wins, 'win'), formatCount(row.losses, 'loss', 'losses')])}
      </Text>
    </Card>
  );
}
