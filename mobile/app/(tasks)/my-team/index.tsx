import type { ReactNode } from 'react';
import { MyTeamScreen } from '@/components/myTeam/MyTeamScreen';

export default function MyTeamRoute(): ReactNode {
  return <MyTeamScreen />;
}
