import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DependentLeague } from '@homestand/domain/api/accountDeletion';
import { DELETION_EFFECTS } from '@homestand/domain/safety/deletionEffects';
import { Footer } from '@/components/forms/FormBody';
import { ArchiveLeagueButton } from '@/components/leagueSetup/ArchiveLeagueButton';
import { Crest } from '@/components/teams/Crest';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { BulletList } from '@/components/ui/BulletList';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useAccountDeletion, useDependentLeagues } from '@/hooks/useAccountDeletion';
import { useRefresh } from '@/hooks/useRefresh';

function DependentLeagueCard({ league }: { league: DependentLeague }): ReactNode {
  return (
    <Card role="group" aria-label={league.name} style={layout.stack}>
      <View style={layout.row}>
        <Crest owner={league} size={28} />
        <Text variant="rowStrong" style={layout.fill}>
          {league.name}
        </Text>
      </View>
      <AdaptiveColumns>
        <Button
          variant="outlined"
          icon="people-outline"
          label="Hand over"
          onPress={() => router.push(`/${league.kind === 'pickup' ? 'pickup' : 'league'}/${league.id}/members`)}
        />
        <ArchiveLeagueButton league={{ ...league, isArchived: false }} />
      </AdaptiveColumns>
    </Card>
  );
}

export function AccountDeletion({ email }: { email: string }): ReactNode {
  const query = useDependentLeagues();
  const deletion = useAccountDeletion(email);
  return (
    <>
      <ScreenScrollView refresh={useRefresh(query)}>
        <Section title="What happens">
          <BulletList items={DELETION_EFFECTS} />
        </Section>
        <QueryBoundary query={query}>
          {({ leagues }) =>
            leagues.length > 0 && (
              <Section title="Hand over or archive first">
                <Text color="secondary">Nobody else runs these. Add someone who will, or archive them.</Text>
                {leagues.map((league) => (
                  <DependentLeagueCard key={league.id} league={league} />
                ))}
              </Section>
            )
          }
        </QueryBoundary>
      </ScreenScrollView>
      <Footer>
        {Boolean(query.data?.leagues.length) && (
          <Text variant="caption" color="secondary" align="center">
            Available once everything above is handed over or archived.
          </Text>
        )}
        <Button
          variant="destructive"
          label="Delete my account"
          disabled={query.data?.leagues.length !== 0}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </Footer>
    </>
  );
}
