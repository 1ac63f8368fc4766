// Follows the held link once the app is open.
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { heldLink, takeHeldLink } from '@/lib/lock/links';

export function useLockLinks(open: boolean): void {
  const held = useStore(heldLink);
  useEffect(() => {
    const link = open && held ? takeHeldLink() : null;
    if (!link) return;
    if ('path' in link) router.navigate(link.path as Href);
    else link.release(true);
  }, [open, held]);
}
