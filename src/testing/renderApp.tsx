import '@/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { PlatformContext } from '@/hooks/usePlatform';
import { ServiceContextProvider } from '@/hooks/useServiceContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { RootStackParamList } from '@/navigation/routes';
import { useSessionStore } from '@/store/sessionStore';

import type { TestContext } from './createTestContext';

/** Renders the real navigator for the user of `context`, with `route` on top of the tabs. */
export async function renderApp<Name extends keyof RootStackParamList>(
  context: TestContext,
  route?: { name: Name; params?: RootStackParamList[Name] },
) {
  useSessionStore.setState({ status: 'signed_in', context });
  const routes = route?.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, ...(route ? [route] : [])];
  await renderAsync(
    <PlatformContext value={context.platform}>
      <ServiceContextProvider context={context}>
        <NavigationContainer initialState={{ routes }}>
          <RootNavigator />
        </NavigationContainer>
      </ServiceContextProvider>
    </PlatformContext>,
  );
}
