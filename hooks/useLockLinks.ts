// Follows the held link once the app is open.
import { router, type Href, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { LockView } from '@/lib/lock/machine';
import { guardSystemLinks } from '@/lib/lock/system-links';

export function useLockLinks(view: LockView): void {
  const { links } = useRuntime();
  const shown = usePathname();
  const held = useStore(links.held);
  useEffect(() => guardSystemLinks(links.waitForUnlock), [links]);
  // Pushed, since navigating would reuse a screen of the same kind and drop what is typed in it.
  const open = useEffectEvent((path: string) => path !== shown && router.push(path as Href));
  useEffect(() => links.follow(view, open), [links, view, held]);
}
