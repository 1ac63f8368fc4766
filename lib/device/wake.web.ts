// Tells when the page is shown again or its connection comes or goes: moments to catch up with clock and server.
export function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('visibilitychange', () => !document.hidden && listener(), { signal });
  window.addEventListener('online', listener, { signal });
  window.addEventListener('offline', listener, { signal });
  return () => listening.abort();
}
