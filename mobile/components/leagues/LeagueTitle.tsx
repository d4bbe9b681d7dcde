import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { AccountButton } from '@/components/account/AccountButton';
import { Crest } from '@/components/teams/Crest';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HEADER_HEIGHT, layout, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { useFontScale } from '@/contexts/fontScale';

/** Estimates that pick the smaller type for a name that would wrap, without a second layout pass. */
const TITLE_CHARACTER_WIDTH = 8.6;
const CONTROLS_WIDTH = 152;

/** The first row of a league tab. The name opens the league finder. */
export function LeagueTitle({ league, actions }: { league: LeagueSummary; actions?: ReactNode }): ReactNode {
  const isLongName = league.name.length * TITLE_CHARACTER_WIDTH * useFontScale() > useContentWidth() - CONTROLS_WIDTH;
  return (
    <View style={styles.row}>
      <Touchable
        summary={`${league.name}, change league`}
        onPress={() => router.push('/leagues')}
        style={[layout.row, styles.name]}
      >
        <Crest owner={league} size={36} />
        <FontScaleLimit>
          <View style={layout.shrink}>
            <View style={layout.tightRow}>
              <Text variant="label" color="secondary">
                {getSportRules(league.sport).name}
              </Text>
              <Icon name="chevron-down" size={14} color="secondary" />
            </View>
            <Text variant={isLongName ? 'rowStrong' : 'title'} numberOfLines={2}>
              {league.name}
            </Text>
          </View>
        </FontScaleLimit>
      </Touchable>
      {actions}
      <AccountButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.inner },
  name: { flex: 1, minHeight: HEADER_HEIGHT, paddingVertical: SPACING.tight },
});
