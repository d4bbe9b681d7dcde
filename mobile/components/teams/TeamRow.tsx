import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useNameLineCount } from '@/contexts/fontScale';
import { Crest } from './Crest';
import { TeamName } from './TeamName';

interface TeamRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'icon' | 'color'> {
  team: Game['homeTeam'];
  crestSize?: number;
}

export function TeamRow({ team, crestSize = 40, ...rowProps }: TeamRowProps): ReactNode {
  return (
    <ListRow
      leading={<Crest owner={team} size={crestSize} />}
      title={<TeamName name={team.name} variant="row" numberOfLines={useNameLineCount()} />}
      {...rowProps}
    />
  );
}
