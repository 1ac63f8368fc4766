// The process's runtime, for the tree, and who is signed in. It draws nothing of its own.
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '@/lib/runtime/runtime';
import type { SessionState } from '@/lib/session/session';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  useEffect(() => {
    void runtime.session.restore();
    return runtime.watch();
  }, [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): Runtime {
  return useContext(RuntimeContext)!;
}

export function useSession(): SessionState {
  return useStore(useRuntime().session.state);
}
