// Words for a check or a change that did not go through.
import { Platform } from 'react-native';
import { i18n } from '../i18n/instance';
import type { ChangeOutcome } from './app-lock';

export function explainCheck(failure: Exclude<ChangeOutcome, 'passed' | 'duplicate'>): string {
  const inBrowser = failure === 'noScreenLock' && Platform.OS === 'web';
  return i18n.t(`lock.failure.${inBrowser ? 'noAuthenticator' : failure}`);
}

/** Null when there is nothing to say: the person cancelled, or tapped twice. */
export function explainUnlessMeant(failure: Exclude<ChangeOutcome, 'passed'>): string | null {
  return failure === 'cancelled' || failure === 'duplicate' ? null : explainCheck(failure);
}
