import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { formatCount, formatOrdinal, joinDetails } from '@homestand/domain/common/text';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { FormBadges } from '@/components/standings/FormBadges';
import { TeamName } from '@/components/teams/TeamName';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { openEntrant } from '@/services/navigation';

/** Where both teams stand now, with their form. */
export function TablePositions({ game }: { game: GameDetail }): ReactNode {
  const rows = getSportRules(game.sport)
    .sideOrder.flatMap((side) => {
      const standing = game.standings[side];
      return standing?.gamesPlayed && standing.teamCount > 1
        ? { ...standing, side, entrant: getSideEntrant(game, side) }
        : [];
    })
    .sort((first, second) => first.rank - second.rank);
  if (rows.length === 0) return null;
  const isOneDivision = game.divisionId === game.awayDivisionId;
  return (
    <Section title="In the table">
      <Panel>
        <SeparatedRows>
          {rows.map(({ side, entrant, rank, teamCount, record, points, form, divisionName }) => (
            <Touchable key={side} onPress={() => openEntrant(entrant)} style={[layout.row, styles.row]}>
              <View style={styles.rank}>
                <Text variant="title">{formatOrdinal(rank)}</Text>
                <Text variant="caption" color="secondary">{`of ${teamCount}`}</Text>
              </View>
              <EntrantMark entrant={entrant} size={28} />
              <View style={[layout.fill, styles.names]}>
                <TeamName name={getSideName(game, side)} />
                <AdaptiveRow>
                  <Text variant="caption" color="secondary" style={layout.grow}>
                    {joinDetails([
                      points !== undefined && formatCount(points, 'pt'),
                      record,
                      !isOneDivision && divisionName,
                    ])}
                  </Text>
                  <FormBadges form={form} />
                </AdaptiveRow>
              </View>
            </Touchable>
          ))}
        </SeparatedRows>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.inner },
  rank: { minWidth: 38 },
  names: { gap: 2 },
});
