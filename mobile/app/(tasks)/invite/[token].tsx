import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvitationScreen } from '@/components/members/InvitationScreen';

export default function InvitationRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InvitationScreen token={token} />;
}
