/** Settles as `promise` does, unless `signal` aborts first. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | null | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void =>
      reject(new Error('signal was aborted', { cause: signal?.reason }));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
