import '@expo/metro-runtime';

import { App } from '@/App';
import type { PlatformServices } from '@/platform';
import { defineBackgroundSyncTask, expoPlatform } from '@/platform/expo';
import { runBackgroundSync } from '@/store/backgroundSync';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { addAirplaneMode } from './airplaneMode';
import { exposeAutomation } from './automation';
import { restoreDevControls } from './devControls';
import { DevToolbar } from './DevToolbar';
import { apiUrl } from './environment';
import { createBrowserPlatform } from './fakes';
import { TabLockNotice } from './fakes/tabLock';

async function createDevPlatform(): Promise<PlatformServices> {
  const platform = Platform.OS === 'web' ? await createBrowserPlatform() : expoPlatform;
  await restoreDevControls(platform.settingsStore);
  return addAirplaneMode(platform);
}

const platformPromise = createDevPlatform();

function AppWithDevPlatform(): ReactElement {
  return <App platform={use(platformPromise)} apiUrl={apiUrl} />;
}

function DevApp(): ReactElement {
  return (
    <DevToolbar>
      <Suspense fallback={<TabLockNotice />}>
        <AppWithDevPlatform />
      </Suspense>
    </DevToolbar>
  );
}

exposeAutomation();
defineBackgroundSyncTask(async () => runBackgroundSync(await platformPromise, apiUrl));
registerRootComponent(DevApp);
