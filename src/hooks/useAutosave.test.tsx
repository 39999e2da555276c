import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';

import { useAutosave } from './useAutosave';
import { ServiceContextProvider } from './useServiceContext';

/** The first save stays pending until `finishFirstSave`. */
async function renderAutosave() {
  const context = await createTestContext();
  let resolveSave;
  const save = jest.fn().mockReturnValueOnce(new Promise((resolve) => (resolveSave = resolve)));
  const { result, rerender } = renderHook((recordId) => useAutosave(save, recordId), {
    initialProps: 'step-1',
    wrapper: ({ children }) => (
      <ServiceContextProvider context={context}>{children}</ServiceContextProvider>
    ),
  });
  return {
    result,
    selectRecord: rerender,
    saveText: (text, onSaved) => act(async () => result.current.mutate(text, onSaved)),
    getSavedTexts: () => save.mock.calls.map(([, input]) => input),
    finishFirstSave: async (error) => {
      await act(async () => resolveSave(error && Promise.reject(error)));
      await waitFor(() => expect(result.current.getIsPending()).toBe(false));
    },
  };
}

test('saves only the latest of the inputs that arrive during a save', async () => {
  const { saveText, finishFirstSave, getSavedTexts } = await renderAutosave();

  for (const text of ['1', '12', '12.', '12.6']) await saveText(text);
  await finishFirstSave();

  expect(getSavedTexts()).toEqual(['1', '12.6']);
});

test('keeps a waiting input when an input for another record arrives', async () => {
  const { saveText, selectRecord, finishFirstSave, getSavedTexts } = await renderAutosave();
  for (const text of ['1', '12']) await saveText(text);

  selectRecord('step-2');
  await saveText('SN7701');
  await finishFirstSave();

  expect(getSavedTexts()).toEqual(['1', '12', 'SN7701']);
});

test.each([
  ['step-1', 1],
  ['step-2', 0],
])('calls onSaved only while its record is selected: %s', async (recordId, expectedCount) => {
  const { saveText, selectRecord, finishFirstSave } = await renderAutosave();
  const onSaved = jest.fn();
  await saveText('1', onSaved);

  selectRecord(recordId);
  await finishFirstSave();

  expect(onSaved).toHaveBeenCalledTimes(expectedCount);
});

test('reports a failed save', async () => {
  const { result, saveText, finishFirstSave } = await renderAutosave();
  await saveText('1');

  await finishFirstSave(new Error('database or disk is full'));

  expect(result.current.error.message).toBe('database or disk is full');
});
