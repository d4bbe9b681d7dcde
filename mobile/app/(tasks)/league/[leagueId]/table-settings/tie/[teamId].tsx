import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TableSettingsScreen } from '@/components/tableSettings/TableSettingsScreen';
import { TieDecisionForm } from '@/components/tableSettings/TieDecisionForm';

export default function TieDecisionRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <TableSettingsScreen title="Settle a tie">
      {(props) => <TieDecisionForm {...props} teamId={teamId} />}
    </TableSettingsScreen>
  );
}
