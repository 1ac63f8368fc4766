// What the typed functions of each resource work with.
import type { Topic } from '@core/sync';
import type { ApiCall } from './client';
import type { Writer } from './writer';

/** A signed-in line to the server. */
export interface Api {
  request: ApiCall;
  write: Writer;
  /** Resolves once the screens show what has changed on the server, or when that is slow. It never rejects. */
  refresh(): Promise<void>;
}

/** Something that a screen reads from the server. */
export interface Query<Data> {
  /** It is read again when this changes. */
  topic: Topic;
  path: string;
  /** The space with which it leaves the device. */
  spaceId?: string;
  /** Never set: it only carries the answer's type. */
  answer?: Data;
}
