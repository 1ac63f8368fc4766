// Tells when the app comes back to the front, the moment to catch up with the clock and the server.
import { AppState } from 'react-native';

export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
