// The root: providers that draw nothing, then the lock's gate around everything that can be seen.
import type { ReactNode } from 'react';
import { LockGate } from '@/components/lock/LockGate';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { OverlayHost } from '@/components/ui';
import { AccountProvider } from '@/contexts/AccountContext';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { LockProvider } from '@/contexts/LockContext';
import { TapGuardProvider } from '@/contexts/TapGuardContext';
import { AppearanceProvider } from '@/contexts/ThemeContext';
import { ToastSlotProvider } from '@/contexts/ToastContext';
import { GestureRoot } from '@/lib/device/motion';

export default function RootLayout(): ReactNode {
  return (
    <GestureRoot>
      <AppearanceProvider>
        <AccountProvider>
          <LockProvider>
            <LockGate>
              <ToastSlotProvider>
                <ConfirmProvider>
                  <TapGuardProvider>
                    <OverlayHost>
                      <RootNavigator />
                    </OverlayHost>
                  </TapGuardProvider>
                </ConfirmProvider>
              </ToastSlotProvider>
            </LockGate>
          </LockProvider>
        </AccountProvider>
      </AppearanceProvider>
    </GestureRoot>
  );
}
