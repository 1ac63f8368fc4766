// How a device hears that something changed. A push carries no content: the device answers it by syncing.
export interface PushGateway {
  /** Starts listening for this person, and gives the device's token. */
  register(userId: string): string;
  onReceive(handler: () => void): () => void;
  unregister(): void;
}

/** The local version: its token is fake, and `deliver` fires the handlers while it is registered. */
export function localGateway(): PushGateway & { deliver(): void } {
  const handlers = new Set<() => void>();
  let registered = false;
  return {
    register(userId) {
      registered = true;
      return `local-${userId}`;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      registered = false;
    },
    deliver() {
      if (registered) handlers.forEach((handler) => handler());
    },
  };
}
