import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState } from 'react';

import {
  type DeviceSummary,
  MAX_DEVICE_RESULT_COUNT,
  searchLocalDevices,
} from '@/database/queries/deviceSearch';
import { normalizeIdentifier } from '@/domain/identifiers';
import { cacheServerDevices } from '@/services/devices/serverSearch';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

const SERVER_SEARCH_DEBOUNCE_MS = 300;
const MIN_SERVER_SEARCH_LENGTH = 3;

interface DeviceMatches {
  /** The key that `devices` match, which is the previous one while a search runs. */
  searchKey: string;
  devices: DeviceSummary[];
}

export interface DeviceSearch {
  /** The phone's matches at once, joined by the server's when they arrive. */
  query: UseQueryResult<DeviceMatches>;
  isTruncated: boolean;
  isSearchingServer: boolean;
  serverError: Error | null;
}

export function useDeviceSearch(searchText: string): DeviceSearch {
  const context = useServiceContext();
  // The search starts after the keystroke has been rendered.
  const key = useDeferredValue(normalizeIdentifier(searchText));
  const [debouncedKey, setDebouncedKey] = useState(key);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(key), SERVER_SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [key]);

  const query = useDatabaseQuery(
    ['deviceSearch', key],
    async ({ database }) => ({
      searchKey: key,
      devices: await searchLocalDevices(database.reader, key),
    }),
    { placeholderData: keepPreviousData },
  );
  const isServerSearchable = key.length >= MIN_SERVER_SEARCH_LENGTH;
  // Part of the query key, so that a search typed offline repeats on reconnect.
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const serverQuery = useQuery({
    queryKey: ['serverDeviceSearch', key, isOnline],
    queryFn: () => cacheServerDevices(context, key),
    enabled: isServerSearchable && key === debouncedKey,
    gcTime: 0,
  });
  return {
    query,
    isTruncated: query.data?.devices.length === MAX_DEVICE_RESULT_COUNT,
    isSearchingServer: isServerSearchable && serverQuery.isPending,
    serverError: serverQuery.error,
  };
}
