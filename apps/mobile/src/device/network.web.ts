export function watchNetwork(report: (connected: boolean) => void) {
  const listening = new AbortController();
  const check = () => report(navigator.onLine);
  addEventListener('online', check, { signal: listening.signal });
  addEventListener('offline', check, { signal: listening.signal });
  check();
  return () => listening.abort();
}
