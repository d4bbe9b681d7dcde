import type { ReactNode } from 'react';
import { GameCardSkeletons } from '@/components/games/GameCard';
import { GamesTab } from '@/components/games/GamesTab';
import { LeagueTabScreen } from '@/components/leagues/LeagueTabScreen';

export default function GamesRoute(): ReactNode {
  return <LeagueTabScreen skeleton={<GameCardSkeletons />}>{(league) => <GamesTab league={league} />}</LeagueTabScreen>;
}
