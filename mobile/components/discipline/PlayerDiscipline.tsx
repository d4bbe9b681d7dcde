import type { ReactNode } from 'react';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { usePlayerSanctions } from '@/hooks/useSanctions';
import { SanctionSection } from './SanctionSection';

export function PlayerDiscipline({ league, playerId }: { league: LeagueSummary; playerId: string }): ReactNode {
  const sanctions = usePlayerSanctions(playerId).data?.sanctions ?? [];
  return <SanctionSection title="Discipline" league={league} scope="player" sanctions={sanctions} />;
}
