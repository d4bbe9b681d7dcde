import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TableSettingsScreen } from '@/components/tableSettings/TableSettingsScreen';
import { ZonesForm } from '@/components/tableSettings/ZonesForm';
import { EmptyState } from '@/components/ui/EmptyState';

export default function ZonesRoute(): ReactNode {
  const { divisionId } = useLocalSearchParams<{ divisionId: string }>();
  return (
    <TableSettingsScreen title="Zones">
      {({ league, divisions }) => {
        const division = divisions.find((candidate) => candidate.divisionId === divisionId);
        return division ? (
          <ZonesForm leagueId={league.id} division={division} />
        ) : (
          <EmptyState icon="search-outline" title="Division not found" message="It isn't part of this season." />
        );
      }}
    </TableSettingsScreen>
  );
}
