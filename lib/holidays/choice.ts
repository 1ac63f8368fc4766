// The one switch for Korean days: red Sundays, public holidays and lunar dates. It belongs to a person on this device.
import { preferences } from '../device/preferences';
import { conventions, i18n } from '../i18n/instance';

const keyFor = (userId: string): string => `korean-days.${userId}`;

/** Null until the person has used the switch. */
export async function readKoreanDaysChoice(userId: string): Promise<boolean | null> {
  const stored = await preferences.read(keyFor(userId));
  return stored === null ? null : stored === 'true';
}

export function writeKoreanDaysChoice(userId: string, shown: boolean): Promise<void> {
  return preferences.write(keyFor(userId), String(shown));
}

export function showsKoreanDays(choice: boolean | null): boolean {
  return choice ?? (i18n.language === 'ko' || conventions.getState().region === 'KR');
}
