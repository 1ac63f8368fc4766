// Which calendars a person syncs on this phone. Kept outside the cache, so that a lost session does not end the sync.
import { freshId } from '../device/ids';
import { preferences } from '../device/preferences';
import { tagOf } from './fields';
import type { Choices } from './types';

export interface StoredChoices extends Choices {
  /** A calendar that was chosen before may still have links to undo. */
  untidy: boolean;
  syncedAt: number | null;
}

export const NOTHING_CHOSEN: StoredChoices = { importIds: [], exportId: null, untidy: false, syncedAt: null };
const MAKER_KEY = 'phone-calendar-maker';

const keyOf = (userId: string): string => `phone-calendar:${userId}`;

export function anyChosen({ importIds, exportId }: Choices): boolean {
  return importIds.length > 0 || exportId !== null;
}

export async function readChoices(userId: string): Promise<StoredChoices> {
  const stored = await preferences.read(keyOf(userId));
  return stored ? (JSON.parse(stored) as StoredChoices) : NOTHING_CHOSEN;
}

export function writeChoices(userId: string, choices: StoredChoices): Promise<void> {
  return preferences.write(keyOf(userId), JSON.stringify(choices));
}

export function forgetChoices(userId: string): Promise<void> {
  return preferences.eraseAllOf(keyOf(userId));
}

/** The tag by which this installation knows the events that it exported itself. */
export async function makerTag(): Promise<string> {
  const stored = await preferences.read(MAKER_KEY);
  if (stored) return stored;
  const made = tagOf(freshId());
  await preferences.write(MAKER_KEY, made);
  return made;
}
