import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';

import { useAutosave } from './useAutosave';
import { ServiceContextProvider } from './useServiceContext';

test('saves only the latest of the inputs that arrive during a save', async () => {
  const context = await createTestContext();
  let finishFirstSave;
  const save = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstSave = resolve)));
  const { result } = renderHook(() => useAutosave(save), {
    wrapper: ({ children }) => (
      <ServiceContextProvider context={context}>{children}</ServiceContextProvider>
    ),
  });

  for (const text of ['1', '12', '12.', '12.6']) await act(async () => result.current.mutate(text));
  finishFirstSave();

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(save.mock.calls.map(([, input]) => input)).toEqual(['1', '12.6']);
});
