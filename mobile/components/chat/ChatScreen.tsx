import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chatApi } from '@homestand/domain/api/chat';
import type { Channel } from '@homestand/domain/chat/channel';
import { getGroupPath, getTeamPath } from '@homestand/domain/links/paths';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, TOUCH_TARGET } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useChannel } from '@/hooks/useChannels';
import { showToast } from '@/services/toasts';
import { ChannelAvatar } from './ChannelAvatar';
import { ChatView } from './ChatView';

const KIND_LABELS: Record<Channel['kind'], string> = { team: 'Team chat', group: 'Group chat', direct: 'Direct chat' };

function ChannelTitle({ channel }: { channel: Channel }): ReactNode {
  return (
    <View style={layout.row}>
      <ChannelAvatar channel={channel} size={36} />
      <View style={layout.fill}>
        <Text role="heading" variant="rowStrong" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text variant="caption" color="secondary">
          {KIND_LABELS[channel.kind]}
        </Text>
      </View>
    </View>
  );
}

/** A team's or a group's title opens its page. */
function ChannelLink({ channel }: { channel: Channel }): ReactNode {
  const title = <ChannelTitle channel={channel} />;
  if (channel.kind === 'direct') return title;
  const path = channel.kind === 'team' ? getTeamPath(channel.id) : getGroupPath(channel.id);
  return (
    <Touchable role="link" onPress={() => router.push(path)} style={styles.link}>
      {title}
    </Touchable>
  );
}

function ChannelActions({ channel: { id, isMuted, peer } }: { channel: Channel }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate } = useApiMutation(chatApi.updateChannelState);
  const toggleMute = (): void =>
    mutate(
      { params: { channelId: id }, body: { isMuted: !isMuted } },
      { onSuccess: () => showToast(isMuted ? 'Alerts are on for this chat' : 'Chat muted') },
    );
  return (
    <>
      <IconButton
        icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
        label={isMuted ? 'Unmute chat' : 'Mute chat'}
        onPress={toggleMute}
      />
      {peer && (
        <>
          <IconButton icon="ellipsis-horizontal" label="Report or block" onPress={() => setIsSheetOpen(true)} />
          <ReportSheet author={peer} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
      )}
    </>
  );
}

export function ChatScreen({ channelId }: { channelId: string }): ReactNode {
  const channel = useChannel(channelId);
  const header = channel ? (
    <Header title={<ChannelLink channel={channel} />} actions={<ChannelActions channel={channel} />} />
  ) : (
    <Header title="Chat" />
  );
  return (
    <Screen avoidsKeyboard header={header}>
      <Separator />
      <ChatView channelId={channelId} peer={channel?.peer} />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
