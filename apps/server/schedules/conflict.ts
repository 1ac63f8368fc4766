// Last `updatedAt` wins: decides between a stored version and a write that arrives on top of it.
export interface StoredVersion {
  updatedAt: string;
  updatedBy: string | null;
  deleted: boolean;
}

export interface IncomingVersion {
  updatedAt: string;
  baseUpdatedAt?: string | null;
  userId: string;
}

/** `follows`: no conflict. `wins` and `loses`: a conflict, whose losing side goes to its author's Inbox. */
export type Resolution = 'follows' | 'wins' | 'loses';

/** A time in the future counts as the server's now. */
export function noLaterThan(now: string, instant: string): string {
  return instant < now ? instant : now;
}

export function resolveConflict(stored: StoredVersion, incoming: IncomingVersion, now: string): Resolution {
  if (!stored.deleted && incoming.baseUpdatedAt === stored.updatedAt) return 'follows';
  const [theirs, ours] = [noLaterThan(now, stored.updatedAt), noLaterThan(now, incoming.updatedAt)];
  // A tie goes to the later arrival, but brings nothing back from deletion.
  if (ours < theirs || (ours === theirs && stored.deleted)) return 'loses';
  return !incoming.baseUpdatedAt && incoming.userId === stored.updatedBy ? 'follows' : 'wins';
}
