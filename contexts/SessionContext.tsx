// Who is signed in, for the tree. It starts reading the stored session and draws nothing of its own.
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { restoreSession, sessionStore, type SessionState } from '@/lib/session/session';

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => void restoreSession(), []);
  return children;
}

export function useSession(): SessionState {
  return useStore(sessionStore);
}
