import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupTaskScreen } from '@/components/pickup/GroupTaskScreen';
import { TeamBuilder } from '@/components/pickup/TeamBuilder';

export default function BuildTeamsRoute(): ReactNode {
  const { pickupGameId } = useLocalSearchParams<{ pickupGameId: string }>();
  return (
    <GroupTaskScreen title="Build teams">
      {(group) => <TeamBuilder group={group} gameId={pickupGameId} />}
    </GroupTaskScreen>
  );
}
