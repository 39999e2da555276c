import type { UseMutationResult } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';

import type { ServiceContext } from '@/services/context';

import { useServiceMutation } from './useServiceMutation';

/**
 * Runs one save at a time and skips those that a newer one has superseded, so that fast typing
 * builds no backlog. Each input must therefore contain everything that is not yet saved.
 */
export function useAutosave<Input>(
  save: (context: ServiceContext, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const [mutex] = useState(() => new Mutex());
  const latestInput = useRef<Input>(null);
  return useServiceMutation((context, input: Input) => {
    latestInput.current = input;
    return mutex.runExclusive(async () => {
      if (latestInput.current === input) await save(context, input);
    });
  });
}
