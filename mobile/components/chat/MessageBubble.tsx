import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Message } from '@homestand/domain/chat/channel';
import { formatDeviceTime } from '@homestand/domain/common/deviceTime';
import { splitLinks } from '@homestand/domain/content/post';
import { ProfileAvatar } from '@/components/account/ProfileAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createTextStyle, FONTS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isUnsent } from '@/store/chatOutbox';

const AVATAR_SIZE = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  /** The first and the last of consecutive messages from one sender. */
  isFirstInRun: boolean;
  isLastInRun: boolean;
  showsSenderName: boolean;
  onSelect: (message: Message) => void;
}

function formatStatus(message: Message): string {
  if (!isUnsent(message)) return formatDeviceTime(message.sentAt);
  return message.errorMessage === null ? 'Sending…' : 'Not sent';
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps): ReactNode {
  const { message, isOwn, isFirstInRun, isLastInRun, showsSenderName, onSelect } = props;
  const styles = useStyles();
  const senderName = `@${message.sender.username}`;
  const status = formatStatus(message);
  const errorMessage = isUnsent(message) ? message.errorMessage : null;
  useAnnouncement(errorMessage !== null && `Not sent. ${errorMessage}`);
  const color = isOwn ? 'page' : 'primary';
  const textParts = splitLinks(message.text);
  const opensOnTap = errorMessage !== null || textParts.some(({ isLink }) => isLink);
  const selectMessage = (): void => onSelect(message);
  return (
    <View style={isFirstInRun ? styles.firstInRun : styles.laterInRun}>
      {!isOwn && isFirstInRun && showsSenderName && (
        <Text aria-hidden variant="caption" color="secondary" style={styles.senderName}>
          {senderName}
        </Text>
      )}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isLastInRun && <ProfileAvatar profile={message.sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <Touchable
          summary={`${isOwn ? 'You' : senderName}: ${message.text}, ${status}`}
          accessibilityHint="Opens the message's options"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectMessage}
          delayLongPress={300}
          onLongPress={selectMessage}
          onPress={opensOnTap ? selectMessage : undefined}
          style={[styles.bubble, isOwn && styles.ownBubble, isLastInRun && (isOwn ? styles.ownTail : styles.tail)]}
        >
          <Text variant="row" color={color} style={styles.text}>
            {textParts.map(({ text, isLink }, index) =>
              isLink ? (
                <Text key={index} variant="row" color={color} style={styles.link}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          <Text color={color} style={styles.status}>
            {status}
          </Text>
        </Touchable>
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="red" align="right">
          {errorMessage} Tap it for options.
        </Text>
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  firstInRun: { paddingTop: SPACING.gutter, gap: 2 },
  laterInRun: { paddingTop: 3, gap: 2 },
  senderName: { marginLeft: AVATAR_SIZE + SPACING.section },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.inner },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  // The status follows a short text on its line, and wraps below a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: SPACING.inner,
    maxWidth: '78%',
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    paddingHorizontal: 13,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
  ownBubble: { backgroundColor: colors.primary },
  tail: { borderBottomLeftRadius: 6 },
  ownTail: { borderBottomRightRadius: 6 },
  text: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  status: { ...createTextStyle(11, FONTS.regular), marginLeft: 'auto', opacity: 0.75 },
}));
