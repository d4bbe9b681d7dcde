import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { eventQueue } from '@/services/scoring/appQueue';
import { listRejectedItems } from '@/services/scoring/queueRecord';
import { useIsOffline } from '@/store/connectivity';
import { useAccountId, useCurrentUser } from '@/store/session';

/** Names a game whose items are rejected or cannot be sent. Items in flight are ignored, so scoring does not render it. */
export function UnsentScoreNotice(): ReactNode {
  const accountId = useAccountId();
  const isSignedOut = useCurrentUser() === null;
  const isBlocked = useIsOffline() || isSignedOut;
  const game = useStore(
    eventQueue.records.store,
    useShallow((records) => {
      const log = Object.values(records).find(
        (record) => record.userId === accountId && (isBlocked ? record.items : listRejectedItems(record)).length > 0,
      )?.log;
      return log && { id: log.id, matchup: formatMatchup({ ...log, status: 'scheduled' }) };
    }),
  );
  if (!game) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message={`Your score for ${game.matchup} is only on this phone.`}
        action={<Button variant="text" label="Open" onPress={() => router.push(`/game/${game.id}/score`)} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.inner } });
