import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { SponsorList } from '@/components/sponsors/SponsorList';

export default function SponsorsRoute(): ReactNode {
  return <LeagueStaffScreen title="Sponsors">{(league) => <SponsorList league={league} />}</LeagueStaffScreen>;
}
