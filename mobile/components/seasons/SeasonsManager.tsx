import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { openManagePage } from '@/services/management';

export function SeasonsManager({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <SeparatedRows>
          {league.seasons.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={id === league.currentSeasonId ? 'flag-outline' : 'archive-outline'}
              title={name}
              subtitle={id === league.currentSeasonId ? 'Current season' : 'Past season'}
              onPress={() => openManagePage(league.id, `season?id=${id}`)}
            />
          ))}
        </SeparatedRows>
        <Text color="secondary">
          {league.kind === 'league'
            ? 'A new season keeps the teams, rosters, captains and followers. Results and tables stay open to everyone under Past seasons.'
            : 'Each season has its own results and statistics. A new one keeps the players and the upcoming games.'}
        </Text>
      </ScreenScrollView>
      <Footer>
        <Button label="Start a new season" onPress={() => openManagePage(league.id, 'new-season')} />
      </Footer>
    </>
  );
}
