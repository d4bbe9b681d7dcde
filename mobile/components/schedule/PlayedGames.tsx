import type { ReactNode } from 'react';
import { hasScore } from '@homestand/domain/games/game';
import type { Matchday } from '@homestand/domain/games/matchdays';
import { GameCard } from '@/components/games/GameCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface PlayedGamesProps {
  matchday: Matchday;
  title: string;
  detail?: string | null;
}

export function PlayedGames({ matchday, ...heading }: PlayedGamesProps): ReactNode {
  const games = matchday.games.filter(hasScore);
  if (games.length === 0) return null;
  return (
    <Section {...heading}>
      <Text color="secondary">Open a result to correct it.</Text>
      {games.map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
    </Section>
  );
}
