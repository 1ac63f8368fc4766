// Keeps a running lock in step with the device and the account.
import { currentPresence, onPresence } from '../device/presence';
import { setScreenPrivacy } from '../device/screen-privacy';
import type { Account } from '../sync/types';
import type { AppLock } from './app-lock';
import { allowsText } from './notification-text';
import { reportLockFault } from './ports';

/** `onTextChange` is called when notifications may show more, or must show less. */
export function watchDevice(lock: AppLock, onTextChange: () => void): () => void {
  const protect = (on: boolean): void => void setScreenPrivacy(on).catch(reportLockFault);
  const stops = [
    onPresence((presence) => {
      lock.send({ type: 'moved', presence });
      // A screen lock is set or removed in the system's settings. One that is found on leaving guards that absence too.
      if (presence === 'active' || lock.method.getState() === 'none') void lock.refreshMethod();
    }),
    lock.state.subscribe(({ answer }, before) => {
      if (answer !== before.answer && answer?.outcome !== 'passed') void lock.refreshMethod();
    }),
    lock.preference.subscribe((preference, before) => {
      if (preference.enabled !== before.enabled) protect(preference.enabled);
      if (allowsText(preference) !== allowsText(before)) onTextChange();
    }),
  ];
  lock.send({ type: 'moved', presence: currentPresence() });
  void lock.load();
  void lock.refreshMethod();

  return () => {
    stops.forEach((stop) => stop());
    lock.send({ type: 'ended' });
    if (lock.preference.getState().enabled) protect(false);
  };
}

export function watchAccount(lock: AppLock, account: Account): () => void {
  void lock.matchAccount();
  return account.state.subscribe(({ household, offline, failure }, before) => {
    const recovered = (before.offline && !offline) || (before.failure && !failure);
    if (recovered || household.user.lockEnabled !== before.household.user.lockEnabled) void lock.matchAccount();
  });
}
