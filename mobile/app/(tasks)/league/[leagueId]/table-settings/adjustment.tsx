import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AdjustmentForm } from '@/components/tableSettings/AdjustmentForm';
import { TableSettingsScreen } from '@/components/tableSettings/TableSettingsScreen';

export default function AdjustmentRoute(): ReactNode {
  const { adjustmentId } = useLocalSearchParams<{ adjustmentId?: string }>();
  return (
    <TableSettingsScreen title="Points adjustment">
      {(props) => <AdjustmentForm {...props} adjustmentId={adjustmentId} />}
    </TableSettingsScreen>
  );
}
