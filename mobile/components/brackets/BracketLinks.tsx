import type { ReactNode } from 'react';
import { computeSeries } from '@homestand/domain/brackets/computeSeries';
import { formatSeriesGameName, formatSeriesStatus } from '@homestand/domain/brackets/seriesLabels';
import { joinDetails } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useBracket } from '@/hooks/useBracket';
import { openBracket } from '@/services/brackets';

export function BracketChip({ league: { id, brackets } }: { league: LeagueDetail }): ReactNode {
  if (brackets.length === 0) return null;
  return (
    <Chip icon="trophy-outline" label={brackets.length > 1 ? 'Brackets' : 'Bracket'} onPress={() => openBracket(id)} />
  );
}

function BracketRow({ subtitle, onPress }: { subtitle: string; onPress: () => void }): ReactNode {
  return (
    <Panel style={layout.gutter}>
      <ListRow icon="trophy-outline" title="View bracket" subtitle={subtitle} onPress={onPress} />
    </Panel>
  );
}

/** Opens the first bracket of `category`, or else one that spans divisions. */
export function CategoryBracketLink({
  league,
  category,
}: {
  league: LeagueDetail;
  category: string | undefined;
}): ReactNode {
  const divisions = league.divisions.filter((division) => category === undefined || division.category === category);
  const bracket =
    league.brackets.find(({ divisionId }) => divisions.some(({ id }) => id === divisionId)) ??
    league.brackets.find(({ divisionId }) => divisionId === null);
  return (
    bracket && <BracketRow subtitle={bracket.name} onPress={() => openBracket(league.id, { bracketId: bracket.id })} />
  );
}

export function GameBracketLink({ game, bracketId }: { game: Game; bracketId: string }): ReactNode {
  const bracket = useBracket(game.leagueId, bracketId).data;
  const series = bracket && game.bracketSlot !== null && computeSeries(bracket, bracket.games).get(game.bracketSlot);
  const seriesStatus = series && formatSeriesStatus(series);
  return (
    <BracketRow
      subtitle={joinDetails([game.roundName, seriesStatus && formatSeriesGameName(game), seriesStatus])}
      onPress={() => openBracket(game.leagueId, { bracketId, gameId: game.id })}
    />
  );
}
