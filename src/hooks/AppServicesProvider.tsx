import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';

import { applyLanguage } from '@/i18n/language';
import type { PlatformServices } from '@/platform';
import { loadPreferences, usePreferencesStore } from '@/store/preferencesStore';
import { releaseSession, retainSession, useSessionStore } from '@/store/sessionStore';

import { PlatformContext } from './usePlatform';
import { ServiceContextProvider } from './useServiceContext';

interface AppServicesProviderProps {
  platform: PlatformServices;
  apiUrl: string;
  children: ReactNode;
}

/**
 * Renders `children` once the session and the preferences are restored, and remounts them when the
 * user changes, so that no cached query or component state passes from one user to the next.
 */
export function AppServicesProvider({
  platform,
  apiUrl,
  children,
}: AppServicesProviderProps): ReactNode {
  const context = useSessionStore((session) => session.context);
  const isRestoring = useSessionStore((session) => session.status === 'restoring');
  const hasPreferences = usePreferencesStore((preferences) => preferences.isLoaded);
  const phoneLocales = useLocales();
  const userId = context?.user.id;

  useEffect(() => {
    void loadPreferences(platform);
    void retainSession(platform, apiUrl);
    return () => void releaseSession();
  }, [platform, apiUrl]);

  useEffect(() => {
    if (isRestoring) return;
    const { backgroundSync } = platform;
    const registration = userId ? backgroundSync.registerTask() : backgroundSync.unregisterTask();
    registration.catch((error) => console.warn('Background task registration failed', error));
  }, [platform, isRestoring, userId]);

  // Android does not restart the app when the phone's language changes.
  useEffect(() => {
    void applyLanguage(usePreferencesStore.getState().language);
  }, [phoneLocales]);

  if (isRestoring || !hasPreferences) return null;
  return (
    <PlatformContext value={platform}>
      <ServiceContextProvider key={userId} context={context}>
        {children}
      </ServiceContextProvider>
    </PlatformContext>
  );
}
