import { NavigationContext } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { ServiceContext } from '@/services/context';

import { DATABASE_QUERY_KEY } from './queryClient';
import { useServiceContext } from './useServiceContext';

/** Unlike `useIsFocused`, it also works outside a screen, where it is always true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return (): void => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Reads again after each commit. A screen that is not focused waits until it is. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (context: ServiceContext) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  const isFocused = useIsScreenFocused();
  return useQuery<Data>({
    ...options,
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => readData(context),
    staleTime: Infinity,
    enabled: isFocused && (options?.enabled ?? true),
    // The focused screen can share the query, and its reads must not render the screens below it.
    notifyOnChangeProps: isFocused ? undefined : [],
    // A newly mounted form must not take its initial values from an outdated cache entry.
    gcTime: 0,
  });
}
