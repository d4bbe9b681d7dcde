import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { layout, MAX_WIDTHS, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useConfirmation } from '@/store/confirmation';
import { AdaptiveColumns } from './AdaptiveColumns';
import { Button } from './Button';
import { Text } from './Text';

/** Mounted once, in the root layout. Call requestConfirmation to show it. */
export function ConfirmationDialog(): ReactNode {
  const styles = useStyles();
  const pending = useConfirmation((state) => state.pending);
  if (!pending) return null;
  return (
    <Modal
      transparent
      aria-label={pending.title}
      statusBarTranslucent
      navigationBarTranslucent
      // iOS does not present a modal while another fades out, and one confirmation can follow another.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={() => pending.resolve(false)}
    >
      <View style={[layout.fill, layout.center, styles.scrim]}>
        <View role="alertdialog" aria-label={pending.title} style={[layout.stack, styles.dialog]}>
          <Text role="heading" variant="heading" align="center">
            {pending.title}
          </Text>
          {Boolean(pending.message) && (
            <ScrollView alwaysBounceVertical={false} style={styles.message}>
              <Text color="secondary" align="center">
                {pending.message}
              </Text>
            </ScrollView>
          )}
          <AdaptiveColumns>
            <Button
              variant="outlined"
              label={pending.cancelLabel ?? 'Cancel'}
              onPress={() => pending.resolve(false)}
              style={styles.button}
            />
            <Button
              variant={pending.isDestructive ? 'destructive' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => pending.resolve(true)}
              style={styles.button}
            />
          </AdaptiveColumns>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { padding: SPACING.section, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    maxHeight: '90%',
    padding: SPACING.section,
    borderRadius: RADII.dialog,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 0 },
  button: { borderRadius: RADII.full, paddingHorizontal: SPACING.inner },
}));
