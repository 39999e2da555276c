import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ServiceContext } from '@/services/context';

import { useServiceContext } from './useServiceContext';

interface Autosave<Input> {
  /** `onSaved` is dropped by a later call, by another `recordId` and by unmounting. */
  mutate: (input: Input, onSaved?: () => void) => void;
  getIsPending: () => boolean;
  error: Error | null;
}

/**
 * Runs one save at a time and skips those that a newer one for `recordId` has superseded, so that
 * fast typing builds no backlog. Each input must therefore contain everything that is not yet saved.
 * Unlike `useMutation`, it does not render the component twice more for each keystroke.
 */
export function useAutosave<Input>(
  save: (context: ServiceContext, input: Input) => Promise<void>,
  recordId = '',
): Autosave<Input> {
  const context = useServiceContext();
  const [mutex] = useState(() => new Mutex());
  const [error, setError] = useState<Error | null>(null);
  const latestInputs = useRef(new Map<string, Input>());
  const latestCallback = useRef<() => void>(undefined);

  useEffect(() => () => (latestCallback.current = undefined), [recordId]);

  const mutate = useCallback(
    (input: Input, onSaved?: () => void) => {
      latestInputs.current.set(recordId, input);
      latestCallback.current = onSaved;
      mutex
        .runExclusive(async () => {
          if (latestInputs.current.get(recordId) !== input) return;
          await save(context, input);
          setError(null);
          if (latestCallback.current === onSaved) onSaved?.();
        })
        .catch(setError);
    },
    [context, mutex, recordId, save],
  );
  return { mutate, getIsPending: () => mutex.isLocked(), error };
}
