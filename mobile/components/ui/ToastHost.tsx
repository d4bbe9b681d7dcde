import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import ToastManager from 'toastify-react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { Text } from './Text';

function ToastPill({ message, fill }: { message: string; fill: 'primary' | 'red' }): ReactNode {
  return (
    <View role="status" style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <Text color="page" align="center">
        {message}
      </Text>
    </View>
  );
}

const TOAST_RENDERERS = {
  info: ({ text1 }: { text1: string }): ReactNode => <ToastPill message={text1} fill="primary" />,
  error: ({ text1 }: { text1: string }): ReactNode => <ToastPill message={text1} fill="red" />,
};

/** Mounted once, in the root layout. Call showToast to show a message. */
export function ToastHost(): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={layout.fill}>
        <ToastManager config={TOAST_RENDERERS} useModal={false} bottomOffset={useBottomInset()} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  pill: {
    marginHorizontal: SPACING.section,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.inner,
    borderRadius: RADII.sheet,
  },
});
