import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { companies } from '@/database/schema/fleet';
import { createTestContext } from '@/testing/createTestContext';
import { insertCompany } from '@/testing/insertRecords';

import { useDatabaseQuery } from './useDatabaseQuery';
import { ServiceContextProvider } from './useServiceContext';

function createFakeNavigation() {
  const listeners = {};
  let isFocused = true;
  return {
    isFocused: () => isFocused,
    addListener: (eventName, listener) => {
      listeners[eventName] = listener;
      return () => delete listeners[eventName];
    },
    emitEvent: (eventName) => {
      isFocused = eventName === 'focus';
      act(() => listeners[eventName]());
    },
  };
}

async function renderCompanyCount() {
  const context = await createTestContext();
  const navigation = createFakeNavigation();
  const countCompanies = jest.fn(async ({ database }) => database.reader.$count(companies));
  const { result } = renderHook(() => useDatabaseQuery(['companyCount'], countCompanies).data, {
    wrapper: ({ children }) => (
      <ServiceContextProvider context={context}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </ServiceContextProvider>
    ),
  });
  await waitFor(() => expect(result.current).toBe(0));
  return { context, navigation, countCompanies, result };
}

test('shows a commit on the focused screen', async () => {
  const { context, result } = await renderCompanyCount();

  await insertCompany(context);

  await waitFor(() => expect(result.current).toBe(1));
});

test('does not read for a screen that is not focused', async () => {
  const { context, navigation, countCompanies } = await renderCompanyCount();
  navigation.emitEvent('blur');

  await act(() => insertCompany(context));

  expect(countCompanies).toHaveBeenCalledTimes(1);
});

test('shows an earlier commit when the screen is focused again', async () => {
  const { context, navigation, result } = await renderCompanyCount();
  navigation.emitEvent('blur');
  await act(() => insertCompany(context));

  navigation.emitEvent('focus');

  await waitFor(() => expect(result.current).toBe(1));
});
