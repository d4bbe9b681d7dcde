import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/store/connectivity';

const BAR_HEIGHT = 28;

const OfflineBarHeightContext = createContext(0);

/** How far the bar has moved screens down from the top of the window. */
export function useOfflineBarHeight(): number {
  return use(OfflineBarHeightContext);
}

/** While offline, shows a strip under the status bar and takes over the top inset of the screens below it. */
export function OfflineBarLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  useChangeAnnouncement(isOffline ? 'Offline. Showing saved data.' : 'Back online');
  const screenInsets = useMemo(() => (isOffline ? { ...insets, top: 0 } : insets), [insets, isOffline]);
  return (
    <>
      {isOffline && (
        <View role="status" style={[layout.row, styles.bar, { marginTop: insets.top }]}>
          <Icon name="cloud-offline-outline" size={14} color="page" />
          <Text variant="caption" color="page" maxFontSizeMultiplier={1.5}>
            Offline · showing saved data
          </Text>
        </View>
      )}
      <OfflineBarHeightContext value={isOffline ? insets.top + BAR_HEIGHT : 0}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </OfflineBarHeightContext>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: BAR_HEIGHT, justifyContent: 'center', backgroundColor: colors.primary },
}));
