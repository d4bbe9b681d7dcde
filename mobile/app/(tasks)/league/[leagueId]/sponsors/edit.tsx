import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditedItemBoundary } from '@/components/forms/EditedItemBoundary';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { SponsorForm } from '@/components/sponsors/SponsorForm';

export default function SponsorEditorRoute(): ReactNode {
  const { sponsorId } = useLocalSearchParams<{ sponsorId?: string }>();
  return (
    <LeagueStaffScreen title={sponsorId ? 'Edit sponsor' : 'New sponsor'}>
      {(league) => (
        <EditedItemBoundary items={league.sponsors} itemId={sponsorId}>
          {(sponsor) => <SponsorForm leagueId={league.id} sponsor={sponsor} />}
        </EditedItemBoundary>
      )}
    </LeagueStaffScreen>
  );
}
