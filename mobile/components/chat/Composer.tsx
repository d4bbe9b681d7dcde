import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@homestand/domain/common/limits';
import { FieldError } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { createStyleHook } from '@/contexts/theme';
import { requestNotificationPermission } from '@/services/alerts';
import { sendDraft } from '@/services/chat/outbox';
import { saveDraft, useChatOutbox } from '@/store/chatOutbox';

const MIN_HEIGHT = 48;
const MAX_HEIGHT = 136;

export function Composer({ channelId }: { channelId: string }): ReactNode {
  const styles = useStyles();
  const { notifier } = usePlatform();
  const draft = useChatOutbox((state) => state.draftsByChannelId[channelId] ?? '');
  const { length } = draft.trim();
  const isTooLong = length > LIMITS.messageLength;
  return (
    <>
      {isTooLong && <FieldError message={`Use at most ${LIMITS.messageLength} characters. This has ${length}.`} />}
      <View style={styles.row}>
        <View style={styles.field}>
          {/* An invisible copy of the draft gives the field its height. */}
          <View aria-hidden style={[styles.box, styles.copy]}>
            <Text variant="row">{`${draft} `}</Text>
          </View>
          <Input
            multiline
            label="Message"
            placeholder="Message"
            value={draft}
            isInvalid={isTooLong}
            onChangeText={(text) => saveDraft(channelId, text)}
            style={[StyleSheet.absoluteFill, TEXT_VARIANTS.row, styles.box]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="page"
          disabled={length === 0 || isTooLong}
          onPress={() => void sendDraft(channelId).then(() => requestNotificationPermission(notifier))}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.inner },
  field: { flex: 1, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  box: {
    minHeight: MIN_HEIGHT,
    // iOS ignores paddingVertical at the top of a multiline input.
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.gutter,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: MIN_HEIGHT / 2,
  },
  copy: { opacity: 0 },
  sendButton: { width: MIN_HEIGHT, height: MIN_HEIGHT, borderRadius: RADII.full, backgroundColor: colors.primary },
}));
