import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import { formatVenueDate } from '@homestand/domain/common/venueTime';
import {
  formatSanctionStatus,
  getSanctionUnit,
  isSanctionActive,
  type Sanction,
} from '@homestand/domain/discipline/sanction';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { ExpandableRows } from '@/components/statistics/ExpandableRows';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { useNowMs } from '@/hooks/useNowMs';
import { openGame, openPlayer } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';

const COLLAPSED_ROW_COUNT = 20;

export interface SanctionListProps {
  league: LeagueSummary;
  /** Whose list it is. A row omits what its screen already names. */
  scope: 'league' | 'team' | 'player';
  sanctions: Sanction[];
}

function SanctionRow({
  league,
  scope,
  sanction,
}: Omit<SanctionListProps, 'sanctions'> & { sanction: Sanction }): ReactNode {
  const { id, teamId, player, reason, gameId, opponentName } = sanction;
  const unit = getSanctionUnit(getSportRules(league.sport));
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  const isLargeText = useIsLargeText();
  const details = joinDetails([
    formatCount(sanction.gameCount, unit.game, unit.games),
    formatVenueDate(sanction.issuedAt, sanction.utcOffsetMinutes, useNowMs()),
    opponentName && `vs ${opponentName}`,
  ]);
  const row =
    scope === 'player'
      ? { title: reason, subtitle: details, onPress: gameId === null ? undefined : () => openGame(gameId) }
      : {
          title: player.name,
          subtitle: `${joinDetails([scope === 'league' && sanction.teamName, reason])}\n${details}`,
          leading: <Avatar person={player} size={40} />,
          onPress: () => openPlayer(player.id),
        };
  const badge = (
    <Badge label={formatSanctionStatus(sanction, unit)} color={isSanctionActive(sanction) ? 'orange' : 'secondary'} />
  );
  return (
    <ListRow
      {...row}
      trailing={!isStaff && !isLargeText && badge}
      isControlWide
      control={
        isStaff ? (
          <View style={isLargeText ? layout.row : styles.staffControls}>
            {badge}
            <IconButton
              icon="create-outline"
              size={20}
              label={`Edit sanction: ${player.name}, ${reason}`}
              onPress={() => router.push(`/team/${teamId}/sanction?sanctionId=${id}`)}
            />
          </View>
        ) : (
          isLargeText && badge
        )
      }
    />
  );
}

/** Takes no space when there are no sanctions. */
export function SanctionSection({ title, sanctions, ...list }: SanctionListProps & { title: string }): ReactNode {
  if (sanctions.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <SectionHeading title={title} />
      <ExpandableRows rowCount={sanctions.length} collapsedCount={COLLAPSED_ROW_COUNT}>
        {(visibleCount) => (
          <SeparatedRows>
            {sanctions.slice(0, visibleCount).map((sanction) => (
              <SanctionRow key={sanction.id} {...list} sanction={sanction} />
            ))}
          </SeparatedRows>
        )}
      </ExpandableRows>
    </View>
  );
}

const styles = StyleSheet.create({ staffControls: { alignItems: 'flex-end', paddingTop: SPACING.inner } });
