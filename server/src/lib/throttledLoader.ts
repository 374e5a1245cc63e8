/**
 * Returns a function that calls `loadValue` at most once per `intervalMs` and never concurrently.
 * Callers in between share the latest result, whether it resolved or rejected.
 */
export function createThrottledLoader<Value>(
  loadValue: () => Promise<Value>,
  intervalMs: number,
): () => Promise<Value> {
  let latestResult: Promise<Value> | undefined;
  let startedAtMs = 0;
  let isLoading = false;

  return () => {
    const isExpired = !isLoading && performance.now() - startedAtMs >= intervalMs;
    if (!latestResult || isExpired) {
      startedAtMs = performance.now();
      isLoading = true;
      latestResult = loadValue().finally(() => {
        isLoading = false;
      });
    }
    return latestResult;
  };
}
