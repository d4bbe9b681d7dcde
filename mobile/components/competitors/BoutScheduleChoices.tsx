import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useLeagueGames } from '@/hooks/useLeague';
import { openManagePage } from '@/services/management';
import { openLeague } from '@/services/navigation';

/** Takes the schedule generator's place in a sport with competitors. */
export function BoutScheduleChoices({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const gameCount = useLeagueGames(league.id).data?.games.length ?? 0;
  return (
    <>
      <ScreenScrollView>
        <Section title={`Add ${terms.games}`} detail={`${gameCount} scheduled`}>
          <SeparatedRows>
            <ListRow
              icon="trophy-outline"
              title="Draw a bracket"
              subtitle="One division, knocked out to gold, silver and bronze"
              onPress={() => openManagePage(league.id, 'bracket')}
            />
            <ListRow
              icon="people-outline"
              title={`Add a single ${terms.game}`}
              subtitle={`Match two ${terms.player}s, and build a card one by one`}
              onPress={() => openManagePage(league.id, 'add-game')}
            />
            <ListRow
              icon="download-outline"
              title="Import a spreadsheet"
              subtitle="From a file or pasted cells"
              onPress={() => router.push(`/league/${league.id}/import/games`)}
            />
          </SeparatedRows>
        </Section>
      </ScreenScrollView>
      <Footer>
        <Button
          variant={gameCount > 0 ? 'primary' : 'outlined'}
          label="Open the league"
          onPress={() => openLeague(league.id)}
        />
      </Footer>
    </>
  );
}
