import { Column } from '@/components/Layout';
import { usePreferencesStore } from '@/store/preferencesStore';
import { ThemeContext, themes } from '@/theme';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsPanelOpen } from './toolbar/panelState';
import { ToolbarPanel } from './toolbar/ToolbarPanel';
import { ToolbarStrip } from './toolbar/ToolbarStrip';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Lays out a strip above the app, so that it covers none of the app's controls. */
export function DevToolbar({ children }: { children: ReactNode }): ReactElement {
  const isPanelOpen = useIsPanelOpen();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const theme = themes[preference === 'system' ? systemScheme : preference];

  return (
    <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
      <ThemeContext value={theme}>
        <ToolbarStrip />
        <Column fill gap="none">
          {children}
        </Column>
        <QueryClientProvider client={queryClient}>
          {isPanelOpen && <ToolbarPanel />}
        </QueryClientProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
