import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { FONT_ASSETS } from '@/constants/fonts';
import { SystemFontScaleContext } from '@/contexts/fontScale';
import { PlatformContext } from '@/contexts/platform';
import { ThemeContext } from '@/contexts/theme';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { queryClient } from '@/services/queryClient';
import { startServices } from '@/services/startServices';
import { usePreferences } from '@/store/preferences';

export interface AppEnvironment {
  /** The server's PUBLIC_URL. */
  apiUrl: string;
  adapters: PlatformAdapters;
}

/** Renders its children once fonts and stored data are loaded, so the first screen draws complete. */
export function AppProviders({ apiUrl, adapters, children }: AppEnvironment & { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areServicesStarted, setAreServicesStarted] = useState(false);
  const themePreference = usePreferences((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = adapters.getFontScale(useWindowDimensions());

  useEffect(() => {
    const startup = startServices(apiUrl, adapters);
    void startup.then(() => setAreServicesStarted(true));
    return () => void startup.then((stopServices) => stopServices());
  }, [apiUrl, adapters]);

  useEffect(() => adapters.setNativeTheme(themePreference), [adapters, themePreference]);

  if (!areServicesStarted || !(areFontsLoaded || fontError)) return null;
  return (
    <PlatformContext value={adapters}>
      <ThemeContext value={themePreference === 'system' ? systemTheme : themePreference}>
        <SystemFontScaleContext value={fontScale}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </SystemFontScaleContext>
      </ThemeContext>
    </PlatformContext>
  );
}
