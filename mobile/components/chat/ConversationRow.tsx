import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_UNREAD_COUNT, type Channel } from '@homestand/domain/chat/channel';
import { formatDeviceDate, formatDeviceTime } from '@homestand/domain/common/deviceTime';
import { joinPhrases } from '@homestand/domain/common/text';
import { getChatPath } from '@homestand/domain/links/paths';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { ChannelAvatar } from './ChannelAvatar';

function formatPreview({ lastMessage, peer }: Channel, userId: string): string {
  if (!lastMessage) return 'No messages yet';
  const { sender, text } = lastMessage;
  const line = text.replace(/\s+/g, ' ');
  if (sender.id === userId) return `You: ${line}`;
  return peer ? line : `@${sender.username}: ${line}`;
}

function formatSentAt(sentAt: string, nowMs: number): string {
  const isToday = new Date(sentAt).toDateString() === new Date(nowMs).toDateString();
  return isToday ? formatDeviceTime(sentAt) : formatDeviceDate(sentAt, nowMs);
}

interface ConversationRowProps {
  channel: Channel;
  userId: string;
  nowMs: number;
}

export function ConversationRow({ channel, userId, nowMs }: ConversationRowProps): ReactNode {
  const { name, lastMessage, unreadCount, isMuted } = channel;
  const isUnread = unreadCount > 0;
  const countLabel = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
  const preview = formatPreview(channel, userId);
  return (
    <Touchable
      summary={joinPhrases([name, isUnread && `${countLabel} unread`, isMuted && 'muted', preview])}
      onPress={() => router.push(getChatPath(channel.id))}
      style={[layout.row, styles.row]}
    >
      <ChannelAvatar channel={channel} size={50} />
      <View style={layout.fill}>
        <AdaptiveRow style={styles.heading}>
          <Text variant={isUnread ? 'rowStrong' : 'row'} numberOfLines={2} style={layout.shrink}>
            {name}
          </Text>
          {lastMessage && (
            <Text variant="caption" color="tertiary">
              {formatSentAt(lastMessage.sentAt, nowMs)}
            </Text>
          )}
        </AdaptiveRow>
        <View style={layout.row}>
          <Text color={isUnread ? 'primary' : 'secondary'} numberOfLines={1} style={layout.fill}>
            {preview}
          </Text>
          {isMuted && <Icon name="notifications-off-outline" size={16} color="tertiary" />}
          {isUnread && <Badge color={isMuted ? 'secondary' : 'red'} label={countLabel} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gutter, paddingVertical: SPACING.gutter },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
