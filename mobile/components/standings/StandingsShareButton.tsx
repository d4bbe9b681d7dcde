import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { ShareButton } from '@/components/sharing/ShareButton';
import type { DivisionSelection } from '@/hooks/useDivisionSelection';

/** Shares the medal table while it shows, and otherwise the division's official table. */
export function StandingsShareButton({
  league,
  selection,
}: {
  league: LeagueDetail;
  selection: DivisionSelection;
}): ReactNode {
  const { chosenView, officialQuery, officialDivision: division } = selection;
  const table = officialQuery.data?.medalTable;
  if (chosenView === 'medals') return table && <ShareButton subject={{ type: 'medals', league, table }} />;
  return division && <ShareButton subject={{ type: 'standings', league, division }} />;
}
