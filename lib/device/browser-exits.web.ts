// The browser's own ways out of a screen: Back, Forward, reloading and closing the tab. The router answers Back by
// resetting its whole state, which asks no nested screen, so a guarded step is kept from it and undone.
import type { ExitGuard } from './browser-exits';

const guards = new Map<ExitGuard, { state: { id: string }; url: string }>();

// The window calls its listeners in the order they were added, so this one is added on import, before the router's.
window.addEventListener('popstate', (event) => {
  for (const [guard, { state, url }] of guards) {
    if (!guard.holds() || event.state?.id === state.id) continue;
    event.stopImmediatePropagation();
    history.pushState(state, '', url);
    guard.onHeld();
  }
});

export function guardBrowserExits(guard: ExitGuard): () => void {
  const onUnload = (event: Event): void => void (guard.holds() && event.preventDefault());
  guards.set(guard, { state: history.state, url: location.href });
  window.addEventListener('beforeunload', onUnload);
  return () => {
    guards.delete(guard);
    window.removeEventListener('beforeunload', onUnload);
  };
}
