// The version of the exchange between app and server. Each request of the app names it.
export const PROTOCOL_HEADER = 'app-protocol';

/** Raised when the app learns something that a later server may come to rely on. */
export const PROTOCOL = 1;

/** The server refuses an older app, which would lose or misread data. A request that names no version is served. */
export const OLDEST_PROTOCOL = 1;
