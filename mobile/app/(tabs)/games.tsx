import { memo, type ReactNode } from 'react';
import { GameCardSkeletons } from '@/components/games/GameCard';
import { GamesTab } from '@/components/games/GamesTab';
import { LeagueTabScreen } from '@/components/leagues/LeagueTabScreen';
import { TeamRecordsProvider } from '@/components/standings/TeamRecords';

export default memo(function GamesRoute(): ReactNode {
  return (
    <LeagueTabScreen skeleton={<GameCardSkeletons />}>
      {(league) => (
        <TeamRecordsProvider leagueId={league.id}>
          <GamesTab league={league} />
        </TeamRecordsProvider>
      )}
    </LeagueTabScreen>
  );
});
