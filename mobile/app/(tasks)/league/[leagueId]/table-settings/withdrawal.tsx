import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TableSettingsScreen } from '@/components/tableSettings/TableSettingsScreen';
import { WithdrawalForm } from '@/components/tableSettings/WithdrawalForm';

export default function WithdrawalRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  return (
    <TableSettingsScreen title="Withdrawal">
      {(props) => <WithdrawalForm {...props} withdrawnTeamId={teamId} />}
    </TableSettingsScreen>
  );
}
