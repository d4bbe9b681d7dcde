import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';
import { ChargeEditor } from '@/components/pickupPayments/ChargeEditor';

export default function ChargeRoute(): ReactNode {
  const { chargeId, gameId } = useLocalSearchParams<{ chargeId?: string; gameId?: string }>();
  return (
    <GroupTaskScreen title="Cost">
      {(group) => <ChargeEditor group={group} chargeId={chargeId} gameId={gameId} />}
    </GroupTaskScreen>
  );
}
