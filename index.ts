import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { defineBackgroundSyncTask, expoPlatform } from '@/platform/expo';
import { runBackgroundSync } from '@/store/backgroundSync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

defineBackgroundSyncTask(() => runBackgroundSync(expoPlatform, apiUrl));
registerRootComponent(() => createElement(App, { platform: expoPlatform, apiUrl }));
