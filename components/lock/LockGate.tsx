// The one place that decides whether the app is drawn. Every route, sheet, toast and confirmation is inside it.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConcealedContext } from '@/contexts/ConcealedContext';
import { useAppLock } from '@/contexts/LockContext';
import { useSession } from '@/contexts/RuntimeContext';
import { useLockView } from '@/hooks/useLock';
import { useLockLinks } from '@/hooks/useLockLinks';
import { feel } from '@/lib/device/haptics';
import { Curtain } from './Curtain';
import { Sealed } from './Sealed';
import { UnlockPanel } from './UnlockPanel';

function useCheckHaptics(): void {
  const lock = useAppLock();
  useEffect(
    () =>
      lock?.state.subscribe(({ answer }, before) => {
        if (!answer || answer === before.answer || ['cancelled', 'interrupted'].includes(answer.outcome)) return;
        feel(answer.outcome === 'passed' ? 'success' : 'failure');
      }),
    [lock],
  );
}

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { view, admitted } = useLockView();
  const userId = useSession().record?.user.id;
  const hidden = view !== 'open';
  useLockLinks(view);
  useCheckHaptics();

  return (
    <View style={styles.fill}>
      <Sealed hidden={hidden} locked={view === 'locked'}>
        {/* Keyed, so that no toast, question or closing screen of one session is left standing in the next. */}
        <ConcealedContext key={userId} value={hidden}>
          {admitted && children}
        </ConcealedContext>
      </Sealed>
      {hidden && <Curtain marked={view === 'covered'}>{view === 'locked' && <UnlockPanel />}</Curtain>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
