import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useOfflineBarHeight } from './OfflineBar';

interface ScreenProps {
  /** Extends under the status bar. Without one, the content starts below the status bar. */
  header?: ReactNode;
  /** For forms and chats. Android is edge-to-edge, so the keyboard does not resize the window there either. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ header, avoidsKeyboard = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={useOfflineBarHeight()}
      style={styles.screen}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <View style={[layout.fill, styles.content]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
