import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { AccountButton } from '@/components/account/AccountButton';
import { Crest } from '@/components/teams/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HEADER_HEIGHT, layout, SPACING } from '@/constants/theme';

/** The first row of a league tab. The name opens the league finder. */
export function LeagueTitle({ league, actions }: { league: LeagueSummary; actions?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${league.name}, change league`}
        onPress={() => router.push('/leagues')}
        style={[layout.row, styles.name]}
      >
        <Crest owner={league} size={36} />
        <View style={layout.shrink}>
          <Text variant="label" color="secondary">
            {getSportRules(league.sport).name}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {league.name}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {actions}
      <AccountButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.inner },
  name: { flex: 1, minHeight: HEADER_HEIGHT, paddingVertical: SPACING.inner, paddingRight: SPACING.tight },
});
