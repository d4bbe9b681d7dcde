import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { getOpposingSide, type Side } from '@homestand/domain/common/sides';
import { capitalizeText, joinDetails } from '@homestand/domain/common/text';
import { hasScore, type Game } from '@homestand/domain/games/game';
import {
  formatOwnMatchup,
  formatOwnScore,
  getResultNote,
  getSideName,
  getStatusLabel,
} from '@homestand/domain/games/gameLabels';
import { getFormResult } from '@homestand/domain/standings/form';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { LiveMark } from '@/components/games/GameStatus';
import { FormBadges } from '@/components/standings/FormBadges';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useNameLineCount } from '@/contexts/fontScale';
import { useStartLabels } from '@/hooks/useStartLabels';
import { openGame } from '@/services/navigation';
import { TeamName } from './TeamName';

function TeamScore({ game, side }: { game: Game; side: Side }): ReactNode {
  const result = game.outcome && getFormResult(game.outcome, side);
  const score = formatOwnScore(game, side);
  return (
    <View accessible role="img" aria-label={`${capitalizeText(result ?? game.status)} ${score}`} style={layout.row}>
      {game.status === 'live' && <LiveMark />}
      <Text variant="rowStrong">{score}</Text>
      {result && <FormBadges form={[result]} />}
    </View>
  );
}

/** The result note with this side's shootout score first, like the score beside it. */
function getTeamResultNote(game: Game, side: Side): string | null {
  if (game.status !== 'final') return null;
  if (game.forfeitedBy) return getStatusLabel(game);
  const { shootoutScore } = game;
  return getResultNote(
    shootoutScore && side === 'away' ? { ...game, shootoutScore: [shootoutScore[1], shootoutScore[0]] } : game,
  );
}

interface TeamGameRowProps {
  game: Game;
  teamId: string;
  isPast: boolean;
}

/** A game as one team sees it: the opponent, and that team's own score first. A bout names its own competitor too. */
export const TeamGameRow = memo(function TeamGameRow({ game, teamId, isPast }: TeamGameRowProps): ReactNode {
  const start = useStartLabels(game);
  const side = game.homeTeamId === teamId ? 'home' : 'away';
  const isBout = game.homePlayer !== null;
  const isUpcoming = game.status === 'scheduled' && !isPast;
  const details = [
    start?.date ?? (!hasScore(game) && 'No date yet'),
    !isBout && capitalizeText(side),
    game.roundName,
    isUpcoming ? game.venue?.name : getTeamResultNote(game, side),
  ];

  function renderStatus(): ReactNode {
    if (hasScore(game)) return <TeamScore game={game} side={side} />;
    if (isUpcoming) {
      return (
        <View style={styles.time}>
          <Text variant="rowStrong">{start?.time}</Text>
          {Boolean(start?.zone) && (
            <Text variant="caption" color="secondary">
              {start?.zone}
            </Text>
          )}
        </View>
      );
    }
    return (
      <Text color={game.status === 'postponed' ? 'orange' : 'secondary'}>
        {game.status === 'scheduled' ? 'No result yet' : getStatusLabel(game)}
      </Text>
    );
  }

  return (
    <ListRow
      leading={<EntrantMark entrant={getSideEntrant(game, isBout ? side : getOpposingSide(side))} size={32} />}
      title={
        <TeamName
          name={isBout ? formatOwnMatchup(game, side) : getSideName(game, getOpposingSide(side))}
          variant="row"
          numberOfLines={useNameLineCount()}
        />
      }
      subtitle={joinDetails(details)}
      trailing={renderStatus()}
      onPress={() => openGame(game.id)}
    />
  );
});

const styles = StyleSheet.create({ time: { alignItems: 'flex-end' } });
