import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxAlert } from '@homestand/domain/alerts/alert';
import { formatDeviceDateTime } from '@homestand/domain/common/deviceTime';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { useInbox, useMarkAlertsRead } from '@/hooks/useInbox';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { requireSignIn } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';

function AlertRow({
  alert: { title, body, path, createdAt },
  isNew,
}: {
  alert: InboxAlert;
  isNew: boolean;
}): ReactNode {
  const nowMs = useNowMs();
  return (
    <Touchable onPress={() => router.push(path)} style={styles.row}>
      <View style={layout.row}>
        {isNew && <Badge color="blue" label="Unread" />}
        <Text variant="rowStrong" style={layout.fill}>
          {title}
        </Text>
        <Text variant="caption" color="tertiary">
          {formatDeviceDateTime(createdAt, nowMs)}
        </Text>
      </View>
      <Text color={isNew ? 'primary' : 'secondary'}>{body}</Text>
    </Touchable>
  );
}

function AlertList(): ReactNode {
  const query = useInbox();
  const alerts = query.data?.alerts ?? [];
  const newIds = useMarkAlertsRead(alerts);
  return (
    <ScreenList
      refresh={useRefresh(query)}
      data={alerts}
      extraData={newIds}
      keyExtractor={(alert) => alert.id}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => <AlertRow alert={item} isNew={newIds.includes(item.id)} />}
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="notifications-outline"
              title="No alerts yet"
              message="Final scores and schedule changes for the teams you follow arrive here."
              action={{ label: 'Choose teams and alerts', onPress: () => router.push('/followed-teams') }}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

export function Inbox(): ReactNode {
  if (useCurrentUser()) return <AlertList />;
  return (
    <EmptyState
      icon="notifications-outline"
      title="Never miss a change"
      message="Sign in to hear when a game starts, ends, moves or is called off. Reminders before a game work without an account."
      action={{ label: 'Sign in', onPress: () => void requireSignIn() }}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACING.gutter } });
