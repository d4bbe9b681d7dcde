import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { TransferForm } from '@/components/leagueSetup/TransferForm';

export default function TransferRoute(): ReactNode {
  return <LeagueStaffScreen title="Transfer">{(league) => <TransferForm league={league} />}</LeagueStaffScreen>;
}
