import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SPONSOR_PLACEMENT_LABELS, SPONSOR_PLACEMENTS, type SponsorPlacement } from '@homestand/domain/content/sponsor';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Touchable } from '@/components/ui/Touchable';
import { SponsorArtwork } from './SponsorBanner';

function describePlacements(placements: SponsorPlacement[]): string {
  if (placements.length === SPONSOR_PLACEMENTS.length) return 'Shown everywhere';
  return placements.map((placement) => SPONSOR_PLACEMENT_LABELS[placement]).join(', ') || 'Not shown anywhere';
}

export function SponsorList({ league }: { league: LeagueDetail }): ReactNode {
  const editorPath = `/league/${league.id}/sponsors/edit`;
  return (
    <>
      <ScreenScrollView>
        {league.sponsors.map(({ id, name, imageUrl, placements }) => (
          <Touchable key={id} summary={`Edit ${name}`} onPress={() => router.push(`${editorPath}?sponsorId=${id}`)}>
            <SponsorArtwork name={name} imageUrl={imageUrl} />
            <ListRow
              title={name}
              subtitle={describePlacements(placements)}
              trailing={<Icon name="create-outline" size={20} color="secondary" />}
            />
          </Touchable>
        ))}
        {league.sponsors.length === 0 && (
          <EmptyState
            icon="ribbon-outline"
            title="No sponsors yet"
            message="Add one to show their banner in the app, on your public pages and on story images."
          />
        )}
      </ScreenScrollView>
      <Footer>
        <Button icon="add" label="Add sponsor" onPress={() => router.push(editorPath)} />
      </Footer>
    </>
  );
}
