import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BySide } from '@homestand/domain/common/sides';
import { capitalizeText } from '@homestand/domain/common/text';
import { formatCountdown } from '@homestand/domain/games/countdown';
import type { Game } from '@homestand/domain/games/game';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Section } from '@/components/ui/Section';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { ProportionBar } from './ProportionBar';

export function Countdown({ game }: { game: Game }): ReactNode {
  const nowMs = useNowMs();
  const countdown = game.status === 'scheduled' && game.startAt !== null ? formatCountdown(game.startAt, nowMs) : null;
  if (countdown === null) return null;
  return (
    <Card accessible style={layout.center}>
      <Text variant="label" color="secondary">
        Starts in
      </Text>
      <Text variant="largeTitle" align="center">
        {countdown}
      </Text>
    </Card>
  );
}

interface ComparisonProps {
  game: Game;
  label: string;
  values: BySide<number>;
  formatValue?: (value: number) => string;
}

function Comparison({ game, label, values, formatValue = (value) => value.toFixed(1) }: ComparisonProps): ReactNode {
  const { sideOrder } = getSportRules(game.sport);
  const descriptions = sideOrder.map((side) => `${getSideName(game, side)} ${formatValue(values[side])}`);
  return (
    <View accessible role="group" aria-label={[label, ...descriptions].join(', ')} style={layout.tightStack}>
      <View style={layout.row}>
        <Text variant="rowStrong">{formatValue(values[sideOrder[0]])}</Text>
        <Text color="secondary" align="center" style={layout.fill}>
          {label}
        </Text>
        <Text variant="rowStrong">{formatValue(values[sideOrder[1]])}</Text>
      </View>
      <ProportionBar segments={sideOrder.map((side) => ({ value: values[side], color: game[`${side}Team`].color }))} />
    </View>
  );
}

/** The two teams' seasons side by side. Draws nothing until both have played. */
export function SeasonComparison({ game }: { game: GameDetail }): ReactNode {
  const { home, away } = game.standings;
  if (!home?.gamesPlayed || !away?.gamesPlayed) return null;
  const { terms, isScoreless } = getSportRules(game.sport);
  const scores = capitalizeText(terms.scores);
  const getAverages = (field: 'wins' | 'scoreFor' | 'scoreAgainst'): BySide<number> => ({
    home: home[field] / home.gamesPlayed,
    away: away[field] / away.gamesPlayed,
  });
  return (
    <Section title="Season so far">
      <Comparison
        game={game}
        label="Won"
        values={getAverages('wins')}
        formatValue={(share) => `${Math.round(share * 100)}%`}
      />
      {!isScoreless && (
        <>
          <Comparison game={game} label={`${scores} per ${terms.game}`} values={getAverages('scoreFor')} />
          <Comparison game={game} label={`${scores} against per ${terms.game}`} values={getAverages('scoreAgainst')} />
        </>
      )}
    </Section>
  );
}
