import '@/i18n';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppServicesProvider } from '@/hooks/AppServicesProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform';
import { CrashScreen } from '@/screens/CrashScreen';
import { usePreferencesStore } from '@/store/preferencesStore';
import { fontAssets, ThemeContext, themes } from '@/theme';

void preventAutoHideAsync();

interface AppProps {
  platform: PlatformServices;
  apiUrl: string;
}

function ThemedApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  // After a font error the system font applies, which is better than a permanent splash screen.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  const theme = themes[colorScheme];
  const isDark = colorScheme === 'dark';
  const colors = { ...DefaultTheme.colors, ...theme.colors };
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <NavigationContainer theme={{ ...DefaultTheme, dark: isDark, colors }}>
          <RootNavigator />
        </NavigationContainer>
      </ErrorBoundary>
    </ThemeContext>
  );
}

export function App({ platform, apiUrl }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesProvider platform={platform} apiUrl={apiUrl}>
            <ThemedApp />
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
