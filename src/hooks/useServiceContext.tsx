import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import type { ServiceContext } from '@/services/context';

import { createQueryClient, invalidateDatabaseQueries } from './queryClient';

const CurrentServiceContext = createContext<ServiceContext | null>(null);

interface ServiceContextProviderProps {
  /** Null while nobody is signed in. */
  context: ServiceContext | null;
  children: ReactNode;
}

/** Owns the query cache, so give it a `key` that changes with the user. */
export function ServiceContextProvider({
  context,
  children,
}: ServiceContextProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const database = context?.database;

  useEffect(
    () => database?.addCommitListener(() => invalidateDatabaseQueries(queryClient)),
    [database, queryClient],
  );

  return (
    <CurrentServiceContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CurrentServiceContext>
  );
}

export function useServiceContext(): ServiceContext {
  const context = useContext(CurrentServiceContext);
  if (!context) throw new Error('useServiceContext requires a signed-in user');
  return context;
}
