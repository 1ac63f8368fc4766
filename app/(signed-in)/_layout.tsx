// Everything behind sign-in: the tabs, and the pages and sheets that open above them.
import Stack from 'expo-router/js-stack';
import type { ReactNode } from 'react';
import { GuardianGate } from '@/components/child/GuardianGate';
import { CalendarSyncBanner } from '@/components/phone-calendar/CalendarSyncBanner';
import { AccountReady } from '@/components/shell/AccountReady';
import { withScreenBoundary } from '@/components/shell/ScreenBoundary';
import { SyncBanner } from '@/components/shell/SyncBanner';
import { oneScreenPerRecord } from '@/components/shell/stack-router';
import { useCardOptions } from '@/components/shell/useCardOptions';
import { BannerSlot } from '@/components/ui';

// A link to any screen opens with the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_ROUTE = /(new|edit|join)$/;
const banner = (
  <>
    <SyncBanner />
    <CalendarSyncBanner />
  </>
);

export default function SignedInLayout(): ReactNode {
  const { page, sheet } = useCardOptions();
  return (
    <AccountReady>
      <GuardianGate>
        <BannerSlot value={banner}>
          <Stack
            UNSTABLE_router={oneScreenPerRecord}
            screenLayout={withScreenBoundary}
            screenOptions={({ route }) => (SHEET_ROUTE.test(route.name) ? sheet : page)}
          />
        </BannerSlot>
      </GuardianGate>
    </AccountReady>
  );
}
