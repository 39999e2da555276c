/** Settles as `promise` does, unless `signal` aborts first. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | null | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(new Error('signal was aborted', { cause: signal?.reason }));
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    promise.finally(() => signal?.removeEventListener('abort', abort)).then(resolve, reject);
  });
}
