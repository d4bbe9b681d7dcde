import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountSheet } from '@/components/account/AccountSheet';
import { FollowingServices } from '@/components/following/FollowingServices';
import { OfflineBarLayout } from '@/components/navigation/OfflineBar';
import { Screen } from '@/components/navigation/Screen';
import { ScreenActivityProvider } from '@/components/navigation/ScreenActivityProvider';
import { TabBar } from '@/components/navigation/TabBar';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { SheetUnderlay } from '@/components/ui/CoverableView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ToastHost } from '@/components/ui/ToastHost';
import { layout } from '@/constants/theme';
import { useColors, useThemeName } from '@/contexts/theme';
import { useDismissalSync } from '@/hooks/useDismissalSync';
import { usePickRecovery } from '@/hooks/usePickRecovery';
import { useUserRefresh } from '@/hooks/useUserRefresh';
import { clearCachedData } from '@/services/session';

/** Puts the tabs beneath a screen that a link opens at cold start. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  // Cached data may be the cause, and it can always be downloaded again.
  const action = { label: 'Try again', onPress: () => void clearCachedData().then(retry) };
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title="Something went wrong"
        message="This screen couldn't be shown."
        action={action}
      />
    </Screen>
  );
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenActivityProvider>{children}</ScreenActivityProvider>;
}

/** A component of its own, so that a response does not render every navigator. */
function AccountServices(): ReactNode {
  useUserRefresh();
  useDismissalSync();
  return null;
}

export default function RootLayout(): ReactNode {
  const { page } = useColors();
  const isDark = useThemeName() === 'dark';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  usePickRecovery();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: page }]}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page } }}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <BottomSheetModalProvider>
          <SheetUnderlay>
            <OfflineBarLayout>
              <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
            </OfflineBarLayout>
            <TabBar />
          </SheetUnderlay>
          <AccountSheet />
        </BottomSheetModalProvider>
        <ConfirmationDialog />
        <ToastHost />
        <AccountServices />
        <FollowingServices />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
