import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import type { Side } from '@homestand/domain/common/sides';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { PastResult } from '@homestand/domain/games/pastResults';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { FORM_STYLES } from '@/components/standings/FormBadges';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { SummaryView } from '@/components/ui/SummaryView';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { openGame } from '@/services/navigation';
import { ProportionBar } from './ProportionBar';

interface TallyRowProps {
  game: GameDetail;
  label: string;
  getValue: (side: Side) => string;
  losingSide?: Side;
  onPress?: () => void;
}

/** Each team keeps its side of the score block, wherever a meeting was played. */
function TallyRow({ game, label, getValue, losingSide, onPress }: TallyRowProps): ReactNode {
  const { sideOrder } = getSportRules(game.sport);
  const [left, right] = sideOrder.map((side, index) => (
    <View key={side} style={[layout.row, layout.fill, index === 1 && styles.reversed]}>
      <EntrantMark entrant={getSideEntrant(game, side)} size={28} />
      <Text variant="title" color={side === losingSide ? 'tertiary' : 'primary'} style={layout.shrink}>
        {getValue(side)}
      </Text>
    </View>
  ));
  const description = [...sideOrder.map((side) => `${getSideName(game, side)} ${getValue(side)}`), label].join(', ');
  return (
    <SummaryView summary={description} onPress={onPress} style={[layout.row, styles.row]}>
      <FontScaleLimit>
        {left}
        <Text color="secondary">{label}</Text>
        {right}
      </FontScaleLimit>
    </SummaryView>
  );
}

function MeetingRow({ game, meeting }: { game: GameDetail; meeting: PastResult }): ReactNode {
  const losingSide = ({ win: 'away', loss: 'home', draw: undefined } as const)[meeting.result];

  function getValue(side: Side): string {
    if (!game.homePlayer) return String(side === 'home' ? meeting.scoreFor : meeting.scoreAgainst);
    if (!losingSide) return FORM_STYLES.draw.letter;
    return FORM_STYLES[side === losingSide ? 'loss' : 'win'].letter;
  }

  return (
    <TallyRow
      game={game}
      label={joinDetails([useStartLabels(meeting)?.date, game.homePlayer && meeting.scoreText])}
      getValue={getValue}
      losingSide={losingSide}
      onPress={() => openGame(meeting.gameId)}
    />
  );
}

export function HeadToHead({ game }: { game: GameDetail }): ReactNode {
  const { separator } = useColors();
  const { wins, draws, losses, latestResults } = game.headToHead;
  if (latestResults.length === 0) {
    return (
      <Section title="Head-to-head">
        <Text color="secondary">This is their first meeting.</Text>
      </Section>
    );
  }

  const winsBySide = { home: wins, away: losses };
  const segments = getSportRules(game.sport).sideOrder.map((side) => ({
    value: winsBySide[side],
    color: game[`${side}Team`].color,
  }));
  segments.splice(1, 0, { value: draws, color: separator });
  return (
    <Section title="Head-to-head" detail={formatCount(wins + draws + losses, 'earlier meeting')}>
      <Panel>
        <SeparatedRows>
          <View>
            <TallyRow
              game={game}
              label={draws > 0 ? formatCount(draws, 'draw') : ''}
              getValue={(side) => formatCount(winsBySide[side], 'win')}
            />
            <View style={styles.bar}>
              <ProportionBar segments={segments} />
            </View>
          </View>
          {latestResults.map((meeting) => (
            <MeetingRow key={meeting.gameId} game={game} meeting={meeting} />
          ))}
        </SeparatedRows>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: SPACING.gutter },
  reversed: { flexDirection: 'row-reverse' },
  bar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
