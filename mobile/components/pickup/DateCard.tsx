import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import {
  formatGameDate,
  groupPlayersByStatus,
  summarizeAttendance,
  type Attendance,
} from '@homestand/domain/pickup/attendance';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { getDefaultColor } from '@homestand/domain/teams/identity';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII } from '@/constants/theme';
import { useStartLabels } from '@/hooks/useStartLabels';
import { openGame } from '@/services/navigation';
import { RsvpControl } from './RsvpControl';

interface DateCardProps {
  group: PickupGroup;
  game: Game;
  /** Undefined while it loads. */
  attendance: Attendance | undefined;
}

/** A scheduled date, with the user's answer one tap away. */
export function DateCard({ group, game, attendance }: DateCardProps): ReactNode {
  const start = useStartLabels(game);
  const day = getVenueTime(game.startAt ?? 0, game.utcOffsetMinutes);
  const summary = attendance && summarizeAttendance(groupPlayersByStatus(group, attendance), attendance.capacity);
  return (
    <Card role="group" aria-label={formatGameDate(game)} style={layout.stack}>
      <Touchable
        summary={joinDetails([formatGameDate(game), game.venue?.name, summary])}
        onPress={() => openGame(game.id)}
        style={[layout.row, layout.stack]}
      >
        <View style={[layout.center, styles.day, { backgroundColor: getDefaultColor(group.id) }]}>
          <Text variant="label" color="white">
            {day.format('MMM')}
          </Text>
          <Text variant="largeTitle" color="white">
            {day.format('D')}
          </Text>
        </View>
        <View style={layout.fill}>
          <Text variant="rowStrong">{joinDetails([day.format('dddd'), start?.time, start?.zone])}</Text>
          {game.venue && (
            <Text color="secondary" numberOfLines={2}>
              {game.venue.name}
            </Text>
          )}
          {summary !== undefined && (
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </Touchable>
      {attendance && <RsvpControl group={group} game={game} attendance={attendance} />}
    </Card>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 56, paddingTop: 6, paddingBottom: 2, borderRadius: RADII.card } });
