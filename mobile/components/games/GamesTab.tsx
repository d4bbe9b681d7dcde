import { memo, type ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { ChatsButton } from '@/components/chat/ChatButtons';
import { LeagueTitle } from '@/components/leagues/LeagueTitle';
import { PaymentBanner } from '@/components/paymentDue/PaymentBanner';
import { UnsentScoreNotice } from '@/components/scoring/UnsentScoreNotice';
import { Notice } from '@/components/ui/Notice';
import { GamesDiscRow } from './GamesDiscRow';
import { GamesShortcuts } from './GamesShortcuts';
import { SeasonGames } from './SeasonGames';

/** Memoised, because its parent renders on every change of the screen's activity. */
export const GamesTab = memo(function GamesTab({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <SeasonGames league={league}>
      <LeagueTitle league={league} actions={<ChatsButton />} />
      {league.isArchived && <Notice message="This league is archived. Its results stay here to read." />}
      <UnsentScoreNotice />
      <PaymentBanner leagueId={league.id} />
      <GamesDiscRow leagueId={league.id} />
      <GamesShortcuts league={league} />
    </SeasonGames>
  );
});
