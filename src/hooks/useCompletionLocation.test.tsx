import { act, renderHookAsync } from '@testing-library/react-native';

import { createFakePlatform } from '@/testing/platform';

import { useCompletionLocation } from './useCompletionLocation';
import { PlatformContext } from './usePlatform';

async function renderLocationHook(permissionStatus) {
  const platform = createFakePlatform();
  platform.fake.locationPermission = permissionStatus;
  jest.spyOn(platform, 'getPosition');
  const { result } = await renderHookAsync(useCompletionLocation, {
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  return { platform, result };
}

test.each(['granted', 'denied'])('never prompts by itself with a %s permission', async (status) => {
  const { platform } = await renderLocationHook(status);

  await act(async () => platform.fake.setForeground(true));

  const options = platform.getPosition.mock.calls.map((call) => call[1]);
  expect(options).toEqual([{ mayPrompt: false }, { mayPrompt: false }]);
});

test('prompts for an undetermined permission on request', async () => {
  const { result } = await renderLocationHook('undetermined');

  await act(() => result.current.requestPosition());

  expect(result.current.state.status).toBe('located');
});
