import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  deleteRemovableFiles,
  getStorageUsage,
  type StorageUsage,
} from '@/services/storage/storageUsage';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useDatabaseQuery(['storageUsage'], getStorageUsage);
}

export function useDeleteRemovableFiles(): UseMutationResult<void, Error, void> {
  return useServiceMutation(deleteRemovableFiles);
}
