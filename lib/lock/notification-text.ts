// Whether notifications may carry titles and names. It needs no screen, so the background task can ask too.
import type { Session } from '../session/session';
import { decidePreference, type LockPreference, type PreferenceSources } from './preference';

export function allowsText({ enabled, showText }: LockPreference): boolean {
  return !enabled || showText;
}

/** True with the lock off, or when the person opted in. False whenever that cannot be established. */
export async function mayShowNotificationText(
  session: Session,
  sourcesFor: (token: string, userId: string) => PreferenceSources,
): Promise<boolean> {
  await session.restore();
  const { status, record } = session.state.getState();
  if (!record) return status === 'signedOut';
  return allowsText((await decidePreference(sourcesFor(record.token, record.user.id))).preference);
}
