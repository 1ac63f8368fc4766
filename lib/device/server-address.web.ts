// The browser build is served by its backend.
export function serverAddress(): string {
  return window.location.origin;
}
