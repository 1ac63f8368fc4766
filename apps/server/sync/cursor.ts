// A cursor is the database's era and the reader's place in each feed, as short text.
export interface Place {
  /** The last revision delivered. */
  rev: number;
  /** While a feed is read for the first time: its revision when that began. Exits up to here are not news. */
  began?: number;
  /** While answering a `since` instant: up to `began`, only what changed after it is wanted. In milliseconds. */
  since?: number;
}

export interface Cursor {
  era: number;
  /** By slot: 0 is the personal feed, and the others are memberships. */
  places: Map<number, Place>;
}

const NUMBER = '[0-9a-z]{1,9}';
const SHAPE = new RegExp(`^c${NUMBER}(_${NUMBER}(\\.${NUMBER}){1,3})+$`);

export function writeCursor({ era, places }: Cursor): string {
  const parts = [...places].map(([slot, { rev, began, since }]) =>
    [slot, rev, began, since].flatMap((value) => value?.toString(36) ?? []).join('.'),
  );
  return [`c${era.toString(36)}`, ...parts].join('_');
}

export function readCursor(text: string): Cursor | undefined {
  if (!SHAPE.test(text)) return undefined;
  const [era, ...parts] = text
    .slice(1)
    .split('_')
    .map((part) => part.split('.').map((digits) => parseInt(digits, 36)));
  return {
    era: era![0]!,
    places: new Map(parts.map(([slot, rev, began, since]) => [slot!, { rev: rev!, began, since }])),
  };
}
