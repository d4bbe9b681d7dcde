import type { ReactNode } from 'react';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { formatOrdinal } from '@homestand/domain/common/text';
import { WITHDRAWAL_TEXTS } from '@homestand/domain/standings/footnotes';
import { formatAdjustment } from '@homestand/domain/standings/labels';
import { listSharedRankGroups, type DivisionStandings } from '@homestand/domain/standings/standings';
import { formatRankSpan } from '@homestand/domain/standings/zones';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiMutation } from '@/hooks/useApiMutation';
import { requestConfirmation } from '@/store/confirmation';

interface DivisionSettingsProps {
  leagueId: string;
  division: DivisionStandings;
  onOpenForm: (path: string) => void;
}

export function DivisionSettings({ leagueId, division, onOpenForm }: DivisionSettingsProps): ReactNode {
  const { divisionId, rows, zones } = division;
  const tableUpdate = useApiMutation(tableSettingsApi.updateDivisionTable);
  const decisionRemoval = useApiMutation(tableSettingsApi.deleteTieDecision);
  const getTeamName = (teamId: string): string =>
    rows.find((row) => row.teamId === teamId)?.teamName ?? 'A former team';
  const zoneSummary = zones.map((zone) => `${zone.name} ${formatRankSpan(zone.firstRank, zone.lastRank)}`).join(' · ');

  async function confirmDecisionRemoval(decisionId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this decision?',
      message: 'The teams share their position again while they are level on everything.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) decisionRemoval.mutate({ params: { leagueId, decisionId } });
  }

  return (
    <Section title={division.name}>
      <SeparatedRows>
        <ListRow
          title="Zones"
          subtitle={zoneSummary || 'Mark promotion, playoff or relegation places'}
          onPress={() => onOpenForm(`zones/${divisionId}`)}
        />
        <SwitchRow
          title="Schedule complete"
          subtitle="Turn on once the whole season is entered. The table then marks who has clinched or lost a zone."
          value={division.isScheduleComplete}
          onChange={(isScheduleComplete) =>
            tableUpdate.mutate({ params: { leagueId, divisionId }, body: { isScheduleComplete } })
          }
        />
        {division.adjustments.map(({ id, teamId, points, reason }) => (
          <ListRow
            key={id}
            title={`${getTeamName(teamId)}: ${formatAdjustment(points)}`}
            subtitle={reason}
            onPress={() => onOpenForm(`adjustment?adjustmentId=${id}`)}
          />
        ))}
        {rows.map(
          ({ teamId, teamName, withdrawalMode }) =>
            withdrawalMode && (
              <ListRow
                key={teamId}
                title={`${teamName}: withdrawn`}
                subtitle={WITHDRAWAL_TEXTS[withdrawalMode].description}
                onPress={() => onOpenForm(`withdrawal?teamId=${teamId}`)}
              />
            ),
        )}
        {listSharedRankGroups(rows).map(
          (tiedRows) =>
            tiedRows[0] && (
              <ListRow
                key={tiedRows[0].rank}
                title={`Settle the tie for ${formatOrdinal(tiedRows[0].rank)}`}
                subtitle={tiedRows.map((row) => row.teamName).join(', ')}
                onPress={() => onOpenForm(`tie/${tiedRows[0]?.teamId}`)}
              />
            ),
        )}
        {division.tieDecisions.map(({ id, teamIds, reason }) => (
          <ListRow
            key={id}
            title={`Tie settled: ${teamIds.map(getTeamName).join(', then ')}`}
            subtitle={reason}
            control={
              <IconButton
                icon="trash-outline"
                color="red"
                label="Remove decision"
                onPress={() => void confirmDecisionRemoval(id)}
              />
            }
          />
        ))}
      </SeparatedRows>
    </Section>
  );
}
