import { useState, type ReactNode } from 'react';
import { TEAM_ALERT_KINDS, type Follow, type TeamAlertKind } from '@homestand/domain/following/follows';
import { NotificationsDeniedBanner } from '@/components/alerts/NotificationsDeniedBanner';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import type { ColorRole } from '@/constants/theme';
import { requireSignIn } from '@/store/accountSheet';
import { changeFollows, useFollows } from '@/store/follows';
import { useCurrentUser } from '@/store/session';

const KIND_ROWS: Record<TeamAlertKind, { icon: IconName; title: string; subtitle?: string }> = {
  reminder: { icon: 'alarm-outline', title: 'Reminder', subtitle: 'An hour before, even with no signal' },
  start: { icon: 'radio-outline', title: 'Start', subtitle: 'When live scoring begins' },
  final: { icon: 'flag-outline', title: 'Final score' },
  schedule: {
    icon: 'calendar-outline',
    title: 'Schedule changes',
    subtitle: 'Moved, postponed or cancelled',
  },
  video: { icon: 'play-circle-outline', title: 'New videos' },
};

function AlertSwitches({ follow: { team, mutedKinds } }: { follow: Follow }): ReactNode {
  const isSignedIn = useCurrentUser() !== null;

  function setKindEnabled(kind: TeamAlertKind, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    changeFollows({ type: 'mute', teamId: team.id, mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <>
      <NotificationsDeniedBanner />
      <SeparatedRows>
        {TEAM_ALERT_KINDS.filter((kind) => isSignedIn || kind === 'reminder').map((kind) => (
          <SwitchRow
            key={kind}
            {...KIND_ROWS[kind]}
            value={!mutedKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </SeparatedRows>
      {!isSignedIn && (
        <Notice
          message="With an account you also get starts, final scores, schedule changes and videos."
          action={<Button variant="text" label="Sign in" onPress={() => void requireSignIn()} />}
        />
      )}
    </>
  );
}

/** The bell that opens a followed team's alert switches. It renders nothing for other teams. */
export function TeamAlertsButton({ teamId, color }: { teamId: string; color?: ColorRole }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const follow = useFollows(({ follows }) => follows.find(({ team }) => team.id === teamId));
  if (!follow) return null;
  const isMuted = follow.mutedKinds.length === TEAM_ALERT_KINDS.length;
  return (
    <>
      <IconButton
        icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
        label={`Alerts for ${follow.team.name}`}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Alerts" subtitle={follow.team.name}>
        <AlertSwitches follow={follow} />
      </Sheet>
    </>
  );
}
