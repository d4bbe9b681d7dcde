import type { ReactNode } from 'react';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';

export function GameInformation({ game }: { game: Game }): ReactNode {
  const start = useStartLabels(game);
  const hasDateRow = start !== null || !hasScore(game);
  if (!hasDateRow && !game.venue) return null;
  return (
    <Section title="When and where">
      <Panel>
        <SeparatedRows style={layout.gutter}>
          {hasDateRow && (
            <ListRow
              icon="calendar-outline"
              title={start ? `${start.date}, ${start.time}` : 'No date yet'}
              subtitle={start?.zone && `Time at the venue (${start.zone})`}
            />
          )}
          {game.venue && <ListRow icon="location-outline" title={game.venue.name} subtitle={game.venue.note} />}
        </SeparatedRows>
      </Panel>
    </Section>
  );
}
