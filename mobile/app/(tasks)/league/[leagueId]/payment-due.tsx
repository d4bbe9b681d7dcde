import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { PaymentSettingsEditor } from '@/components/paymentDue/PaymentSettingsEditor';

export default function PaymentDueRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Payment due">
      {(league) => <PaymentSettingsEditor leagueId={league.id} />}
    </LeagueStaffScreen>
  );
}
