import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { InboxAlert } from '@homestand/domain/alerts/alert';
import { formatDeviceDateTime } from '@homestand/domain/common/deviceTime';
import { joinPhrases } from '@homestand/domain/common/text';
import { IconDisc } from '@/components/ui/DiscCell';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useInbox, useMarkAlertsRead } from '@/hooks/useInbox';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { SIGN_IN_ACTION } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';

const ICONS_BY_PATH_PATTERN: [RegExp, IconName][] = [
  [/chat/, 'chatbubble-outline'],
  [/payment/, 'cash-outline'],
  [/reports|moderation/, 'flag-outline'],
  [/^\/game\//, 'stopwatch-outline'],
  [/^\/pickup\//, 'people-outline'],
  [/^\/league\/[^/]+$/, 'star-outline'],
];

/** The icon of the screen that the alert opens. */
function getAlertIcon(path: string): IconName {
  return ICONS_BY_PATH_PATTERN.find(([pattern]) => pattern.test(path))?.[1] ?? 'notifications-outline';
}

function AlertRow({
  alert: { title, body, path, createdAt },
  isNew,
}: {
  alert: InboxAlert;
  isNew: boolean;
}): ReactNode {
  const styles = useStyles();
  const time = formatDeviceDateTime(createdAt, useNowMs());
  return (
    <Touchable
      summary={joinPhrases([isNew && 'Unread', title, body, time])}
      onPress={() => router.push(path)}
      style={styles.row}
    >
      <View>
        <IconDisc icon={getAlertIcon(path)} />
        {isNew && <View style={styles.unreadDot} />}
      </View>
      <View style={layout.fill}>
        <Text variant={isNew ? 'rowStrong' : 'row'}>{title}</Text>
        <Text color={isNew ? 'primary' : 'secondary'}>{body}</Text>
        <Text variant="caption" color="tertiary">
          {time}
        </Text>
      </View>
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
      action={SIGN_IN_ACTION}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gutter, paddingVertical: SPACING.gutter },
  unreadDot: {
    position: 'absolute',
    right: 0,
    width: 14,
    height: 14,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.blue,
  },
}));
