import { useKeepAwake } from 'expo-keep-awake';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useLiveScoring } from '@/hooks/useLiveScoring';
import { suppressQueueToasts } from '@/services/scoring/appQueue';
import { SIGN_IN_ACTION } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';
import { Console } from './Console';
import { ConsoleLock } from './ConsoleLock';
import { ConsoleNotice } from './ConsoleNotice';
import { RejectedItems } from './RejectedItems';
import { formatHeldMessage } from './ScoringEntry';
import type { ScoringContentProps } from './ScoringScreen';

function SendStatus({ unsentCount }: { unsentCount: number }): ReactNode {
  const isSent = unsentCount === 0;
  const color = isSent ? 'secondary' : 'orange';
  return (
    <View style={layout.center}>
      <Icon name={isSent ? 'cloud-done-outline' : 'cloud-upload-outline'} size={18} color={color} />
      <Text variant={isSent ? 'caption' : 'captionStrong'} color={color} align="center" maxFontSizeMultiplier={1.3}>
        {isSent ? 'All sent' : `${unsentCount} unsent`}
      </Text>
    </View>
  );
}

/** The console of a game that is not final yet. */
export function LiveConsole({ record, sportConsole }: ScoringContentProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const user = useCurrentUser();
  const live = useLiveScoring(record, sportConsole);
  const { scoring, lockReason } = live;
  const { log } = record;
  useFocusEffect(useCallback(() => suppressQueueToasts(log.id), [log.id]));
  const suspendedNames = log.players.filter(({ id }) => log.suspendedPlayerIds.includes(id)).map(({ name }) => name);
  const reviewAction = { label: 'Review', onPress: () => router.push(`/game/${log.id}/held-events`) };
  return (
    <Console
      scoring={scoring}
      lock={lockReason && <ConsoleLock reason={lockReason} live={live} />}
      status={<SendStatus unsentCount={live.unsentCount} />}
      submitButton={
        <Button
          variant={sportConsole.isPlayOver(scoring.state, scoring.context) ? 'primary' : 'outlined'}
          icon="flag"
          label="Finish"
          onPress={live.finishGame}
        />
      }
      notices={
        <>
          {!user && (
            <ConsoleNotice
              tone="warning"
              message="You're signed out. Keep scoring: it's all saved here."
              action={SIGN_IN_ACTION}
            />
          )}
          <RejectedItems scoring={scoring} record={record} />
          {log.heldEventCount > 0 && (
            <ConsoleNotice
              tone="warning"
              message={formatHeldMessage(log.heldEventCount)}
              action={isLeagueStaff(user, log.leagueId) ? reviewAction : undefined}
            />
          )}
          {suspendedNames.length > 0 && scoring.countedEvents.length === 0 && (
            <ConsoleNotice tone="warning" message={`Suspended: ${suspendedNames.join(', ')}`} />
          )}
        </>
      }
    />
  );
}
