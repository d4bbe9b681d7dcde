import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLeagueKind } from '@homestand/domain/games/game';
import { getStatusLabel } from '@homestand/domain/games/gameLabels';
import { STAFF_NAMES } from '@homestand/domain/leagues/leagueKind';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, type ColorRole } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LiveScoring, LockReason } from '@/hooks/useLiveScoring';
import { navigateBack } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';

interface LockContent {
  icon: IconName;
  color: ColorRole;
  title: string;
  message: string;
  button: ComponentProps<typeof Button>;
}

function getLockContent(reason: LockReason, live: LiveScoring, userId: string | undefined): LockContent {
  const { log } = live.scoring;
  const staffName = STAFF_NAMES[getLeagueKind(log)];
  switch (reason) {
    case 'final':
      return {
        icon: 'checkmark-circle',
        color: 'green',
        title: 'Result published',
        message: `Everyone${log.pickupGroupId ? ' in the group' : ''} can see it now. Only ${staffName} can change it.`,
        button: { label: 'Done', onPress: navigateBack },
      };
    case 'finishPending':
      return {
        icon: 'cloud-upload-outline',
        color: 'orange',
        title: `Finished · ${live.unsentCount} unsent`,
        message: 'Everything is saved on this phone. The result is published once Homestand is open with a signal.',
        button: { variant: 'outlined', label: 'Keep scoring', onPress: live.cancelFinish },
      };
    case 'notScheduled':
      return {
        icon: 'calendar-outline',
        color: 'orange',
        title: getStatusLabel(log),
        message: `Before it can be scored, ${staffName} must schedule it again.`,
        button: { variant: 'outlined', label: 'Go back', onPress: navigateBack },
      };
    case 'otherScorer':
      return {
        icon: 'phone-portrait-outline',
        color: 'primary',
        title:
          log.scorer?.userId === userId
            ? 'You are scoring on another phone'
            : `${log.scorer?.displayName || 'Someone else'} is scoring`,
        message: 'One phone keeps score at a time. You can follow along here.',
        button: { label: 'Take over', isLoading: live.isTakingOver, onPress: live.takeOver },
      };
  }
}

/** Stands in for the controls, and says why this phone cannot score. */
export function ConsoleLock({ reason, live }: { reason: LockReason; live: LiveScoring }): ReactNode {
  const { icon, color, title, message, button } = getLockContent(reason, live, useCurrentUser()?.id);
  useAnnouncement(title);
  return (
    <View style={[layout.stack, styles.container]}>
      <View style={[layout.row, layout.stack]}>
        <Icon name={icon} size={32} color={color} />
        <View style={layout.fill}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </View>
      </View>
      <Button {...button} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.tight } });
