import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEntrantName } from '@homestand/domain/brackets/bracket';
import { joinDetails } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { TeamName } from '@/components/teams/TeamName';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { useNameLineCount } from '@/contexts/fontScale';

interface FixtureRowProps {
  league: LeagueDetail;
  game: Pick<Game, 'divisionId' | 'homeTeamId' | 'awayTeamId'> &
    Partial<Pick<Game, 'venueId' | 'homePlayer' | 'awayPlayer'>>;
  /** The venue's wall-clock time. */
  start?: Dayjs;
  onPress?: () => void;
}

/** A game as a preview shows it, before it is saved. */
export function FixtureRow({ league, game, start, onPress }: FixtureRowProps): ReactNode {
  const lineCount = useNameLineCount();
  const entrants = getSportRules(league.sport).sideOrder.flatMap((side) => {
    const team = league.teams.find(({ id }) => id === game[`${side}TeamId`]);
    return team ? { side, team, player: game[`${side}Player`] } : [];
  });
  const details = joinDetails([
    league.divisions.length > 1 && findDivisionLabel(league, game.divisionId ?? undefined),
    league.venues.find(({ id }) => id === game.venueId)?.name,
  ]);
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={[layout.row, styles.row]}>
      <View style={[layout.fill, layout.tightStack]}>
        {entrants.map((entrant) => (
          <View key={entrant.side} style={layout.row}>
            <EntrantMark entrant={entrant} size={24} />
            <TeamName name={getEntrantName(entrant)} numberOfLines={lineCount} />
          </View>
        ))}
        {details !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={lineCount}>
            {details}
          </Text>
        )}
      </View>
      {start && (
        <View>
          <Text variant="caption" color="secondary" align="right">
            {start.format('ddd D MMM')}
          </Text>
          <Text variant="rowStrong" align="right">
            {start.format('HH:mm')}
          </Text>
        </View>
      )}
      {onPress && <Icon name="chevron-forward" size={18} color="tertiary" />}
    </Container>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.inner } });
