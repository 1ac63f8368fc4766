// Mutes one space's reminders for this person, on all their devices. The switch moves once the server has it.
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseholdSpace } from '@core/sync';
import { ToggleRow } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { setSpaceMuted } from '@/lib/schedule/reminder-writes';

interface MuteSpaceRowProps {
  space: HouseholdSpace;
  /** Names the space, for a list of several. */
  named?: boolean;
}

export function MuteSpaceRow({ space, named }: MuteSpaceRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { run } = useAction((muted: boolean) => setSpaceMuted(account, space.id, muted));
  const label = named ? t('reminders.mute.named', { space: space.name }) : t('reminders.mute.label');
  return <ToggleRow icon={BellOff} label={label} value={Boolean(space.muted)} disabled={useOffline()} onChange={run} />;
}
