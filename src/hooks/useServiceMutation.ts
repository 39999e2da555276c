import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/context';

import { useServiceContext } from './useServiceContext';

/** Nothing needs invalidating afterwards: the service's commit refreshes the queries. */
export function useServiceMutation<Result, Input = void>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (input: Input) => service(context, input) });
}
