import type { ReactNode } from 'react';
import { OperatorScreen } from '@/components/account/OperatorScreen';
import { ReportQueue } from '@/components/safety/ReportQueue';
import { SuspendedUsers } from '@/components/safety/RestrictedUsers';
import { TabbedPages } from '@/components/ui/TabbedPages';

const PAGES = [
  { key: 'open', title: 'Open', content: <ReportQueue leagueId={null} /> },
  { key: 'suspended', title: 'Suspended', content: <SuspendedUsers /> },
];

export default function OperatorReportsRoute(): ReactNode {
  return (
    <OperatorScreen title="Reports">
      <TabbedPages pages={PAGES} />
    </OperatorScreen>
  );
}
