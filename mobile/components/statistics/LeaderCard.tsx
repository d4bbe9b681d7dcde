import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatOrdinal, joinPhrases } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import type { LeaderRow } from '@homestand/domain/statistics/leaders';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Avatar } from '@/components/ui/Avatar';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText, useNameLineCount } from '@/contexts/fontScale';
import { StatScopeContext } from '@/contexts/statScope';
import { openPlayer } from '@/services/navigation';

interface LeaderCardProps {
  sport: Sport;
  row: LeaderRow;
  statisticLabel: string;
  showsTeam: boolean;
}

function formatAppearances(count: number, sport: Sport): string {
  const { hasCompetitors, terms } = getSportRules(sport);
  return hasCompetitors ? formatCount(count, terms.game, terms.games) : `${count} played`;
}

export function LeaderCard({ sport, row, statisticLabel, showsTeam }: LeaderCardProps): ReactNode {
  const { rank, player, team, text, appearanceCount } = row;
  const scope = use(StatScopeContext);
  const hasPicture = !useIsLargeText();
  const nameLineCount = useNameLineCount();
  const appearanceText = appearanceCount === null ? null : formatAppearances(appearanceCount, sport);
  return (
    <TouchableCard
      summary={joinPhrases([
        formatOrdinal(rank),
        player.name,
        showsTeam && team.name,
        `${statisticLabel} ${text}`,
        appearanceText,
      ])}
      onPress={() => openPlayer(player.id, scope)}
      style={[layout.row, styles.card]}
    >
      <Text variant="rowStrong" color={rank === 1 ? 'gold' : 'secondary'} align="center" style={styles.rank}>
        {rank}
      </Text>
      {hasPicture &&
        (showsTeam && player.photoUrl === null ? (
          <Crest owner={team} size={40} />
        ) : (
          <Avatar person={player} size={40} />
        ))}
      <View style={layout.fill}>
        <Text variant={rank === 1 ? 'rowStrong' : 'row'} numberOfLines={nameLineCount}>
          {player.name}
        </Text>
        {showsTeam && <TeamName name={team.name} variant="caption" color="secondary" />}
      </View>
      <View>
        <Text variant="title" color={rank === 1 ? 'gold' : 'primary'} align="right">
          {text}
        </Text>
        {appearanceText !== null && (
          <Text variant="caption" color="secondary" align="right">
            {appearanceText}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: SPACING.inner, paddingLeft: SPACING.inner },
  rank: { minWidth: 22 },
});
