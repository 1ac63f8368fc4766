// Follows the held link once the app is open.
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { followHeldLink, heldLink } from '@/lib/lock/links';
import type { LockView } from '@/lib/lock/machine';

export function useLockLinks(view: LockView): void {
  const held = useStore(heldLink);
  useEffect(() => followHeldLink(view, (path) => router.navigate(path as Href)), [view, held]);
}
