import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { League } from '@homestand/domain/leagues/league';
import { listFootnotes } from '@homestand/domain/standings/footnotes';
import { describeRankingOrder } from '@homestand/domain/standings/labels';
import { findTiedRows, listSharedRankGroups, type DivisionStandings } from '@homestand/domain/standings/standings';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { openEntrant } from '@/services/navigation';
import { useMyTeamIds } from '@/store/follows';
import { StandingsLegend } from './StandingsLegend';
import { StandingsTable } from './StandingsTable';
import { TieSheet } from './TieSheet';

interface DivisionTableProps {
  league: League;
  division: DivisionStandings;
  title?: string;
  isFormView?: boolean;
  /** Dims a table that stands in for one that is loading. */
  isPlaceholder: boolean;
  canSettleTies?: boolean;
  /** Set for a past season. */
  seasonId?: string;
}

/** One table in its panel, with footnotes, legend and tie explanations. Memoised, so a tab switch renders no row. */
export const DivisionTable = memo(function DivisionTable({
  league,
  division,
  title,
  isFormView,
  isPlaceholder,
  canSettleTies,
  seasonId,
}: DivisionTableProps): ReactNode {
  const [tie, setTie] = useState({ teamId: '', isOpen: false });
  const closeTie = (): void => setTie({ ...tie, isOpen: false });
  const isRankShared = listSharedRankGroups(division.rows)
    .flat()
    .some((row) => row.teamId === tie.teamId);

  function openTieForm(): void {
    closeTie();
    router.push(`/league/${league.id}/table-settings/tie/${tie.teamId}`);
  }

  return (
    <View aria-busy={isPlaceholder} style={[layout.stack, isPlaceholder && styles.placeholder]}>
      <Panel>
        {title !== undefined && (
          <Text role="heading" variant="heading" style={[layout.gutter, styles.title]}>
            {title}
          </Text>
        )}
        <StandingsTable
          config={league}
          division={division}
          isFormView={isFormView}
          highlightedTeamIds={useMyTeamIds()}
          onRowPress={(row) => openEntrant(row, { seasonId })}
          onTiePress={(teamId) => setTie({ teamId, isOpen: true })}
        />
      </Panel>
      {listFootnotes(division).map((footnote, index) => (
        <Text key={index} color="secondary">
          {footnote}
        </Text>
      ))}
      <StandingsLegend config={league} division={division} />
      <TieSheet
        isOpen={tie.isOpen}
        onClose={closeTie}
        subtitle={describeRankingOrder(league)}
        rows={findTiedRows(division.rows, tie.teamId)}
        action={
          canSettleTies && isRankShared && <Button variant="outlined" label="Settle this tie" onPress={openTieForm} />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ title: { paddingTop: SPACING.inner }, placeholder: { opacity: 0.5 } });
