import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { layout, MAX_WIDTHS } from '@/constants/theme';
import { MaxContentWidthContext } from '@/contexts/contentWidth';
import { createStyleHook } from '@/contexts/theme';
import { useOfflineBarHeight } from './OfflineBar';

interface ScreenProps {
  /** Extends under the status bar. Without one, the content starts below the status bar. */
  header?: ReactNode;
  /** For forms and chats. Android is edge-to-edge, so the keyboard does not resize the window there either. */
  avoidsKeyboard?: boolean;
  /** Lets tables and card grids use a tablet's width. Other content is centred at a readable width. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({ header, avoidsKeyboard = false, isWide = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = isWide ? MAX_WIDTHS.wide : MAX_WIDTHS.readable;
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={useOfflineBarHeight()}
      style={styles.screen}
    >
      <FontScaleLimit>{header ?? <View style={{ height: insets.top }} />}</FontScaleLimit>
      <View style={[layout.fill, styles.content, { maxWidth }]}>
        <MaxContentWidthContext value={maxWidth}>{children}</MaxContentWidthContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { width: '100%', alignSelf: 'center' },
}));
