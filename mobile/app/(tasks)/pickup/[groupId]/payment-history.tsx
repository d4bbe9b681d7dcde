import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';
import { PaymentHistory } from '@/components/pickupPayments/PaymentHistory';

export default function PaymentHistoryRoute(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId?: string }>();
  return (
    <GroupTaskScreen title="Payment history" allowsMembers>
      {(group) => <PaymentHistory group={group} playerId={playerId} />}
    </GroupTaskScreen>
  );
}
