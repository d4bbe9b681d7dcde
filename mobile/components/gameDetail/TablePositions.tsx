import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatOrdinal } from '@homestand/domain/common/text';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBadges } from '@/components/standings/FormBadges';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { openTeam } from '@/services/navigation';

/** Where both teams stand now, with their form. */
export function TablePositions({ game }: { game: GameDetail }): ReactNode {
  const rows = getSportRules(game.sport)
    .sideOrder.flatMap((side) => {
      const standing = game.standings[side];
      return standing?.gamesPlayed ? { ...standing, side, team: game[`${side}Team`] } : [];
    })
    .sort((first, second) => first.rank - second.rank);
  if (rows.length === 0) return null;
  const isOneDivision = game.divisionId === game.awayDivisionId;
  return (
    <Section title="In the table">
      <Panel>
        <SeparatedRows>
          {rows.map(({ side, team, rank, teamCount, record, points, form, divisionName }) => (
            <Touchable key={side} onPress={() => openTeam(team.id)} style={[layout.row, styles.row]}>
              <View style={styles.rank}>
                <Text variant="title">{formatOrdinal(rank)}</Text>
                <Text variant="caption" color="secondary">{`of ${teamCount}`}</Text>
              </View>
              <Crest owner={team} size={28} />
              <View style={[layout.fill, styles.names]}>
                <TeamName name={team.name} />
                <View style={layout.row}>
                  <Text variant="caption" color="secondary" style={layout.fill}>
                    {[points !== undefined && formatCount(points, 'pt'), record, !isOneDivision && divisionName]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                  <FormBadges form={form} />
                </View>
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
