import type { ReactNode } from 'react';
import { JoinScreen } from '@/components/pickup/JoinScreen';

export default function JoinGroupRoute(): ReactNode {
  return <JoinScreen />;
}
