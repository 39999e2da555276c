import { renderHook } from '@testing-library/react-native';

import { useLatestCallback } from './useLatestCallback';

test('keeps its identity when the callback changes', () => {
  const { result, rerender } = renderHook(useLatestCallback, { initialProps: jest.fn() });
  const firstHandler = result.current;

  rerender(jest.fn());

  expect(result.current).toBe(firstHandler);
});

test('calls the callback of the latest render', () => {
  const { result, rerender } = renderHook(useLatestCallback, { initialProps: jest.fn() });
  const latestCallback = jest.fn();
  rerender(latestCallback);

  result.current('AB-123-CD');

  expect(latestCallback).toHaveBeenCalledWith('AB-123-CD');
});
